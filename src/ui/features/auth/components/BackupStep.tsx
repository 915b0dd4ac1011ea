import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetBackupSummaryQuery } from '@data/session/sessionApi';
import { Banner, Button, EmptyState, Screen } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { useBackupState } from '../hooks/useBackupState';
import { BackupStatus } from './BackupStatus';

export function BackupStep(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const isUpToDate = useBackupState().kind === 'upToDate';
  const { data: summary } = useGetBackupSummaryQuery();
  return (
    <Screen footer={<Button label={t('common:done')} onPress={navigation.goBack} />}>
      <View style={styles.content}>
        <View>
          <EmptyState
            icon="check-bold"
            title={t('finished.title')}
            body={t(isUpToDate ? 'finished.body' : 'finished.busyBody')}
          />
        </View>
        <BackupStatus />
        {summary && summary.hiddenCount > 0 && (
          <Banner
            icon="account-switch-outline"
            title={t('finished.hiddenTitle')}
            body={t('finished.hiddenBody')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
