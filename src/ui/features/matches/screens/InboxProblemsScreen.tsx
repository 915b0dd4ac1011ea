import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InboxProblem } from '@data/device/deviceSlice';
import {
  AppText,
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Icon,
  Screen,
  ScreenHeader,
  type IconName,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';
import { spacing } from '@ui/shared/theme';

import { useInboxProblemsModel } from '../hooks/useInboxProblemsModel';
import { useMatchText } from '../hooks/useMatchText';

type Cause = 'corrupt' | 'newerFormat' | 'storageFull' | 'storageError';

const CAUSES: Partial<Record<InboxProblem['error']['code'], Cause>> = {
  recording_corrupt: 'corrupt',
  recording_too_new: 'newerFormat',
  storage_full: 'storageFull',
};

const ICONS: Record<Cause, IconName> = {
  corrupt: 'file-alert-outline',
  newerFormat: 'update',
  storageFull: 'harddisk-remove',
  storageError: 'database-alert-outline',
};

interface ProblemCardProps {
  problem: InboxProblem;
  onDiscard: () => void;
}

function ProblemCard({ problem, onDiscard }: ProblemCardProps): ReactElement {
  const t = useMatchText();
  const cause = CAUSES[problem.error.code] ?? 'storageError';
  return (
    <Card style={styles.card}>
      <Icon name={ICONS[cause]} size={24} color={cause === 'corrupt' ? 'danger' : 'warning'} />
      <View style={styles.texts}>
        <AppText variant="heading">{t(`inbox.cause.${cause}.title`)}</AppText>
        <AppText color="secondary">{t(`inbox.cause.${cause}.body`)}</AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
          {problem.fileName}
        </AppText>
        {cause === 'corrupt' && (
          <Button
            variant="secondary"
            label={t('inbox.discard')}
            onPress={onDiscard}
            style={styles.discard}
          />
        )}
      </View>
    </Card>
  );
}

export function InboxProblemsScreen({ navigation }: ScreenProps<'InboxProblems'>): ReactElement {
  const t = useMatchText();
  const { problems, isRetrying, retry, requestDiscard, discardSheet } = useInboxProblemsModel();
  const hasProblems = problems.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('inbox.title')} subtitle={t('inbox.subtitle')} />}
      footer={
        hasProblems && <Button label={t('inbox.retry')} isBusy={isRetrying} onPress={retry} />
      }
    >
      {problems.map(problem => (
        <ProblemCard
          key={problem.fileName}
          problem={problem}
          onDiscard={() => requestDiscard(problem.fileName)}
        />
      ))}
      {!hasProblems && (
        <EmptyState icon="check" title={t('inbox.emptyTitle')} body={t('inbox.emptyBody')}>
          <Button variant="secondary" label={t('backToMatches')} onPress={navigation.goBack} />
        </EmptyState>
      )}
      <ConfirmSheet
        title={t('inbox.discardTitle')}
        body={t('inbox.discardBody')}
        confirmLabel={t('inbox.discardConfirm')}
        {...discardSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
  discard: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
