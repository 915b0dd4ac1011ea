import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankedPlayer, RankingMetric, RankingPeriod } from '@data/api/generated';
import { useAppSelector } from '@data/hooks';
import { selectSettings } from '@data/preferences/preferencesSlice';
import { usePlayerRanking } from '@data/teams/queries';
import { MAX_SPEED_KMH } from '@domain/thresholds';
import { Banner } from '@ui/shared/components';

import { RankingList } from './RankingList';
import type { RankingEntry } from './RankingRow';

const MAX_VALUES: Record<RankingMetric, number> = { energy: 100, topSpeed: MAX_SPEED_KMH };

function UnrankedBanner({
  matchCount,
  metric,
}: {
  matchCount: number;
  metric: RankingMetric;
}): ReactElement {
  const { t } = useTranslation('rankings');
  const navigation = useNavigation();
  const isPrivate = useAppSelector(selectSettings).defaultVisibility === 'private';
  return (
    <Banner
      tone="accent"
      icon="run-fast"
      title={t('matchesNeeded', { count: matchCount })}
      body={t(`qualifying.${isPrivate ? 'private' : metric}`)}
      action={
        isPrivate
          ? { label: t('qualifying.settings'), onPress: () => navigation.navigate('Settings') }
          : undefined
      }
    />
  );
}

export function PlayerRankingList({
  period,
  metric,
}: {
  period: RankingPeriod;
  metric: RankingMetric;
}): ReactElement {
  const { t } = useTranslation(['rankings', 'teams', 'common']);
  const resource = usePlayerRanking({ period, metric });
  const pages = resource.status === 'ready' ? resource.data : [];
  const { viewer = null, matchesNeeded = 0 } = pages[0] ?? {};

  function toEntry({ userId, rank, displayName, matchCount, value }: RankedPlayer): RankingEntry {
    const isOwn = userId === viewer?.userId;
    return {
      rank,
      name: displayName,
      label: isOwn ? t('teams:you') : undefined,
      detail: t('matches', { count: matchCount }),
      value,
      unit: metric === 'topSpeed' ? t('common:unit.kmh') : undefined,
      maxValue: MAX_VALUES[metric],
      isOwn,
    };
  }

  return (
    <RankingList
      subject="players"
      resource={resource}
      entries={pages.flatMap(page => page.items.map(toEntry))}
      ownEntries={viewer ? [toEntry(viewer)] : []}
      notice={matchesNeeded > 0 && <UnrankedBanner matchCount={matchesNeeded} metric={metric} />}
    />
  );
}
