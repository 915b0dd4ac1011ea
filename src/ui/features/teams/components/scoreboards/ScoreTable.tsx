import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MatchSummary, ScoreboardRow } from '@data/api/generated';
import { AppText, Avatar, Card, Touchable } from '@ui/shared/components';
import { formatDistanceKm, formatSpeedKmh } from '@ui/shared/format';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

import { formatRank } from '../../format';

/** Below this width at normal text size, the figures move from columns to a line under the name. */
const MIN_TABLE_WIDTH = 375;
const FIGURE_COLUMNS = ['km', 'kmh', 'sprints'] as const;
const MISSING_VALUE = '–';

/** Null for an indoor match, which has no GPS figures. */
function formatFigures({
  distanceM,
  topSpeedKmh,
  sprintCount,
}: MatchSummary): { km: string; kmh: string; sprints: number } | null {
  if (distanceM === null || topSpeedKmh === null || sprintCount === null) return null;
  return {
    km: formatDistanceKm(distanceM),
    kmh: formatSpeedKmh(topSpeedKmh),
    sprints: sprintCount,
  };
}

interface RowProps {
  row: ScoreboardRow;
  isViewer: boolean;
  hasColumns: boolean;
  onPress: () => void;
}

function Row({ row: { rank, match }, isViewer, hasColumns, onPress }: RowProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const styles = useStyles();
  const name = isViewer ? t('you') : match.displayName;
  const figures = formatFigures(match);
  const summary = figures
    ? t('scoreboard.figures', { distance: figures.km, speed: figures.kmh, count: figures.sprints })
    : t('scoreboard.indoor');
  const label =
    rank === null || match.energyScore === null
      ? `${name}, ${t('common:noScore')}`
      : t('scoreboard.podiumEntry', { rank: formatRank(rank), name, score: match.energyScore });

  return (
    <Touchable
      aria-label={`${label}, ${summary}`}
      onPress={onPress}
      style={[styles.row, isViewer && styles.viewer]}
    >
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3} style={styles.rank}>
        {rank ?? MISSING_VALUE}
      </AppText>
      {hasColumns && <Avatar name={match.displayName} size={30} />}
      <View style={styles.name}>
        <AppText variant="bodyStrong" numberOfLines={hasColumns ? 2 : undefined}>
          {name}
        </AppText>
        {(!hasColumns || !figures) && (
          <AppText variant="caption" color="secondary">
            {summary}
          </AppText>
        )}
      </View>
      {hasColumns &&
        figures &&
        FIGURE_COLUMNS.map(column => (
          <AppText key={column} align="right" style={[styles.figure, styles[column]]}>
            {figures[column]}
          </AppText>
        ))}
      <AppText
        variant="figureSmall"
        color="onAccentSoft"
        align="right"
        style={hasColumns && styles.energy}
      >
        {match.energyScore ?? MISSING_VALUE}
      </AppText>
    </Touchable>
  );
}

interface ScoreTableProps {
  rows: ScoreboardRow[];
  viewerId: string | null;
  onSelect: (match: MatchSummary) => void;
}

export function ScoreTable({ rows, viewerId, onSelect }: ScoreTableProps): ReactElement {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = fontScale <= 1.1 && width >= MIN_TABLE_WIDTH;
  const hasGpsFigures = rows.some(({ match }) => !match.indoor);
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.header}>
        <AppText variant="label" color="secondary" style={styles.playerHeading}>
          {t('scoreboard.columns.player')}
        </AppText>
        {[...(hasColumns && hasGpsFigures ? FIGURE_COLUMNS : []), 'energy' as const].map(column => (
          <AppText
            key={column}
            variant="label"
            color="secondary"
            align="right"
            style={[styles.heading, styles[column]]}
          >
            {t(`scoreboard.columns.${column}`)}
          </AppText>
        ))}
      </View>
      {rows.map(row => (
        <Row
          key={row.match.id}
          row={row}
          isViewer={row.match.ownerId === viewerId}
          hasColumns={hasColumns}
          onPress={() => onSelect(row.match)}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { gap: 0, padding: 6 },
  header: { flexDirection: 'row', padding: spacing.sm },
  playerHeading: { flex: 1 },
  heading: { letterSpacing: 0.2 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  viewer: { backgroundColor: colors.accentSoft },
  rank: { minWidth: 19 },
  name: { flex: 1, paddingLeft: spacing.sm, paddingRight: 2 },
  figure: { fontVariant: ['tabular-nums'] },
  km: { minWidth: 38 },
  kmh: { minWidth: 42 },
  sprints: { minWidth: 52 },
  energy: { minWidth: 49 },
}));
