import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RankingMetric, RankingPeriod } from '@data/api/generated';
import { useAppSelector } from '@data/hooks';
import { selectAccountId } from '@data/session/sessionSlice';
import { SignInPrompt } from '@ui/features/teams';
import { ChipGroup, Screen, SegmentedControl, TabHeader } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { MetricPicker } from '../components/MetricPicker';
import { PlayerRankingList } from '../components/PlayerRankingList';
import { TeamRankingList } from '../components/TeamRankingList';

const SUBJECTS = ['players', 'teams'] as const;
const PERIODS: RankingPeriod[] = ['last30Days', 'allTime'];

export function RankingsScreen(): ReactElement {
  const { t } = useTranslation(['rankings', 'common']);
  const isSignedIn = useAppSelector(selectAccountId) !== null;
  const [subject, setSubject] = useState<(typeof SUBJECTS)[number]>('players');
  const [period, setPeriod] = useState<RankingPeriod>('last30Days');
  const [metric, setMetric] = useState<RankingMetric>('energy');
  const header = <TabHeader title={t('common:tabs.rankings')} />;

  if (!isSignedIn) {
    return (
      <Screen isTab header={header}>
        <SignInPrompt icon="trophy" title={t('signIn.title')} body={t('signIn.body')} />
      </Screen>
    );
  }
  return (
    <Screen isTab hasOwnList header={header}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('subject.label')}
          options={SUBJECTS.map(value => ({ value, label: t(`subject.${value}`) }))}
          value={subject}
          onChange={setSubject}
        />
        <View style={styles.filters}>
          <ChipGroup
            label={t('period.label')}
            options={PERIODS.map(value => ({ value, label: t(`period.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
          {subject === 'players' && <MetricPicker value={metric} onChange={setMetric} />}
        </View>
      </View>
      {/* The key starts each ranking at its top. */}
      {subject === 'players' ? (
        <PlayerRankingList key={period + metric} period={period} metric={metric} />
      ) : (
        <TeamRankingList key={period} period={period} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
