import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LifetimeTotals } from '@data/matches/lifetimeStats';
import { SectionTitle, StatTile, StatTileRow } from '@ui/shared/components';
import { formatDistanceKm } from '@ui/shared/format';
import { spacing } from '@ui/shared/theme';

/** Shorter totals are shown in minutes, so that a first match does not read as "2 h". */
const MIN_HOURS_SHOWN = 10;

export function LifetimeTiles({ totals }: { totals: LifetimeTotals }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const hours = totals.durationSec / 3600;
  const timePlayed =
    hours < MIN_HOURS_SHOWN
      ? { value: String(Math.round(hours * 60)), unit: t('common:unit.min') }
      : { value: String(Math.round(hours)), unit: t('common:unit.hour') };
  return (
    <>
      <SectionTitle title={t('lifetime.title')} />
      <View style={styles.grid}>
        <StatTileRow>
          <StatTile label={t('lifetime.matches')} value={String(totals.matchCount)} />
          <StatTile
            label={t('lifetime.distance')}
            value={formatDistanceKm(totals.distanceM)}
            unit={t('common:unit.km')}
          />
        </StatTileRow>
        <StatTileRow>
          <StatTile label={t('lifetime.timePlayed')} {...timePlayed} />
          <StatTile label={t('lifetime.sprints')} value={String(totals.sprintCount)} />
        </StatTileRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
});
