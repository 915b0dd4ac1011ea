import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchScoreboards } from '@data/teams/queries';
import { ListRow, RowGroup } from '@ui/shared/components';

import { formatRank, formatScoreboardTitle, joinParts } from '../../format';

/** One row for each scoreboard that contains the match. Renders nothing when there is none. */
export function MatchScoreboardLinks({ matchId }: { matchId: string }): ReactElement | null {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const scoreboards = useMatchScoreboards(matchId);
  if (scoreboards.status !== 'ready' || scoreboards.data.length === 0) return null;

  return (
    <RowGroup>
      {scoreboards.data.map(scoreboard => {
        const { id, teamId, teamName, viewerRank, playerCount: count } = scoreboard;
        return (
          <ListRow
            key={id}
            icon="podium"
            title={t('scoreboard.link', { team: teamName })}
            subtitle={joinParts(
              formatScoreboardTitle(scoreboard),
              viewerRank === null
                ? t('players', { count })
                : t('scoreboard.rankOf', { rank: formatRank(viewerRank), count }),
            )}
            onPress={() => navigation.navigate('Scoreboard', { teamId, scoreboardId: id })}
          />
        );
      })}
    </RowGroup>
  );
}
