import type { SyncState } from '@domain/types';
import type { IconName } from '@ui/shared/components';
import type { ThemeColors } from '@ui/shared/theme';

export const SYNC_STATE_ICONS: Record<SyncState, { name: IconName; color: keyof ThemeColors }> = {
  local: { name: 'cloud-clock-outline', color: 'secondary' },
  uploading: { name: 'cloud-upload-outline', color: 'secondary' },
  synced: { name: 'cloud-check-outline', color: 'secondary' },
  failed: { name: 'cloud-alert-outline', color: 'warning' },
};
