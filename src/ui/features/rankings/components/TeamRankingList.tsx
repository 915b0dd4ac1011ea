import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RankedTeam, RankingPeriod } from '@data/api/generated';
import { useTeamRanking } from '@data/teams/queries';
import { Banner } from '@ui/shared/components';

import { RankingList } from './RankingList';
import type { RankingEntry } from './RankingRow';

export function TeamRankingList({ period }: { period: RankingPeriod }): ReactElement {
  const { t } = useTranslation(['rankings', 'teams']);
  const resource = useTeamRanking(period);
  const pages = resource.status === 'ready' ? resource.data : [];

  function toEntry({ rank, name, playerCount, score, teamId }: RankedTeam): RankingEntry {
    const detail = t('teams:players', { count: playerCount });
    return { rank, name, detail, value: score, maxValue: 100, isOwn: teamId !== null };
  }

  const entries = pages.flatMap(page => page.items.map(toEntry));
  const ownEntries = pages[0]?.viewerTeams.map(toEntry) ?? [];
  return (
    <RankingList
      subject="teams"
      resource={resource}
      entries={entries}
      ownEntries={ownEntries}
      notice={
        entries.length > 0 &&
        ownEntries.length === 0 && (
          <Banner
            tone="accent"
            icon="account-group"
            title={t('teamUnranked')}
            body={t('teamUnrankedHint')}
          />
        )
      }
    />
  );
}
