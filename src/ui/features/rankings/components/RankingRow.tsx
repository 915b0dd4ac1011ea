import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { formatRank, RankBadge } from '@ui/features/teams';
import { AppText, Avatar, ProgressBar } from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { createThemedStyles, radii, spacing } from '@ui/shared/theme';

/** On a narrower screen the detail has a line of its own in every row. */
const MIN_INLINE_DETAIL_WIDTH = 360;

export interface RankingEntry {
  rank: number;
  name: string;
  /** Replaces `name` in the text, but not in the avatar. */
  label?: string;
  /** "6 matches" or "12 players". */
  detail: string;
  value: number;
  unit?: string;
  /** The value that fills the bar. */
  maxValue: number;
  /** Whether it is the viewer or one of their teams. */
  isOwn: boolean;
}

export function RankingRow({ entry }: { entry: RankingEntry }): ReactElement {
  const { t } = useTranslation('rankings');
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { rank, name, label = name, detail, unit } = entry;
  const value = entry.value.toFixed(1);
  const figure = (
    <View style={styles.value}>
      <AppText variant="figureSmall">{value}</AppText>
      {unit ? (
        <AppText
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.3}
          style={styles.unit}
        >
          {unit}
        </AppText>
      ) : null}
    </View>
  );
  const title = (
    <AppText variant="heading" style={styles.name}>
      {label}
    </AppText>
  );
  const subtitle = (
    <AppText variant="caption" color="secondary">
      {detail}
    </AppText>
  );
  const bar = <ProgressBar fraction={entry.value / entry.maxValue} />;

  return (
    <View
      accessible
      role="group"
      aria-label={t('row', {
        rank: formatRank(rank),
        name: label,
        value: unit ? `${value} ${unit}` : value,
        detail,
      })}
      style={[styles.row, entry.isOwn && styles.own]}
    >
      <RankBadge rank={rank} />
      {isLargeText ? (
        <View style={styles.middle}>
          {title}
          <View style={styles.titles}>
            {subtitle}
            {figure}
          </View>
          {bar}
        </View>
      ) : (
        <>
          <Avatar name={name} />
          <View style={styles.middle}>
            <View style={width >= MIN_INLINE_DETAIL_WIDTH && styles.titles}>
              {title}
              {subtitle}
            </View>
            {bar}
          </View>
          {figure}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  own: { backgroundColor: colors.accentSoft },
  middle: { flex: 1, gap: spacing.xs, marginLeft: spacing.xs },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  value: { minWidth: 48, alignItems: 'flex-end' },
  unit: { marginTop: -4 },
}));
