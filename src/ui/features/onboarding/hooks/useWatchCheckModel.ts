import { useTranslation } from 'react-i18next';

import { useRefreshWatchStatusMutation } from '@data/device/deviceApi';
import { selectWatchStatus } from '@data/device/deviceSlice';
import type { WatchGateway, WatchStatus } from '@data/gateways/watch';
import { useAppSelector, useAppStore } from '@data/hooks';
import { showToast } from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';

export interface WatchCheckModel {
  /** Null until the watch link has answered. */
  status: WatchStatus | null;
  platform: WatchGateway['platform'];
  isChecking: boolean;
  checkAgain: () => Promise<void>;
}

export function useWatchCheckModel(): WatchCheckModel {
  const { t } = useTranslation('onboarding');
  const store = useAppStore();
  const { platform } = useGateways().watch;
  const status = useAppSelector(selectWatchStatus);
  const [refreshWatchStatus, { isLoading }] = useRefreshWatchStatusMutation();

  async function checkAgain(): Promise<void> {
    await refreshWatchStatus();
    if (selectWatchStatus(store.getState()) !== 'installed') {
      showToast('error', t('watch.stillMissing'));
    }
  }

  return { status, platform, isChecking: isLoading, checkAgain };
}
