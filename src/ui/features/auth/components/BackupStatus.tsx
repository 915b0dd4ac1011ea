import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncNowMutation } from '@data/device/deviceApi';
import { AppText, Button, Card, Icon, ProgressBar, type IconName } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';
import { spacing, type ThemeColors } from '@ui/shared/theme';

import { useBackupState, type BackupState } from '../hooks/useBackupState';

const ICONS: Record<BackupState['kind'], { name: IconName; color: keyof ThemeColors }> = {
  signedOut: { name: 'cloud-off-outline', color: 'secondary' },
  expired: { name: 'cloud-alert-outline', color: 'warning' },
  profileConflict: { name: 'account-question-outline', color: 'warning' },
  offline: { name: 'wifi-off', color: 'secondary' },
  failed: { name: 'cloud-alert-outline', color: 'warning' },
  uploading: { name: 'cloud-upload-outline', color: 'accent' },
  restoring: { name: 'cloud-download-outline', color: 'accent' },
  syncing: { name: 'cloud-sync-outline', color: 'accent' },
  upToDate: { name: 'cloud-check-outline', color: 'accent' },
};

interface BackupTexts {
  title: string;
  body?: string | null;
  action?: string;
}

function getTexts(state: BackupState, t: TFunction<['auth', 'common']>): BackupTexts {
  switch (state.kind) {
    case 'signedOut':
      return { ...t('backup.signedOut', { returnObjects: true }), action: t('common:signIn') };
    case 'expired':
    case 'profileConflict':
    case 'syncing':
      return t(`backup.${state.kind}`, { returnObjects: true });
    case 'offline':
      return {
        title: t('backup.offline.title'),
        body: t('backup.waiting', { count: state.pendingCount }),
      };
    case 'failed':
      return { ...t('backup.failed', { returnObjects: true }), body: getErrorMessage(state.error) };
    case 'uploading':
    case 'restoring':
      return { title: t(`backup.${state.kind}.title`), body: t('backup.progress', { ...state }) };
    case 'upToDate':
      return { title: t('backup.upToDate', { count: state.matchCount }), body: state.email };
  }
}

/** The account's state and the progress of its backup, with the next action if there is one. */
export function BackupStatus(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const state = useBackupState();
  const [syncNow, sync] = useSyncNowMutation();
  const { title, body, action } = getTexts(state, t);
  return (
    <Card>
      <View style={styles.row}>
        <Icon {...ICONS[state.kind]} size={28} />
        <View style={styles.texts}>
          <AppText variant="heading" aria-live="polite">
            {title}
          </AppText>
          {body ? (
            <AppText variant="caption" color="secondary">
              {body}
            </AppText>
          ) : null}
        </View>
      </View>
      {'doneCount' in state && (
        <ProgressBar
          label={t('backup.progressLabel')}
          fraction={state.doneCount / state.matchCount}
        />
      )}
      {action ? (
        <Button
          variant={state.kind === 'failed' ? 'secondary' : 'primary'}
          label={action}
          isBusy={sync.isLoading}
          onPress={() => (state.kind === 'failed' ? syncNow() : navigation.navigate('SignIn'))}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
