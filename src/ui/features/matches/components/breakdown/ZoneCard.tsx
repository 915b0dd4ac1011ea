import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HeartRateZoneId, SpeedZoneId, Zone } from '@domain/report/zones';
import { AppText, Card, ProgressBar } from '@ui/shared/components';
import { formatClock } from '@ui/shared/format';
import { spacing, type ThemeColors } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';

type AnyZone = Zone<SpeedZoneId | HeartRateZoneId>;

/** From the lowest zone to the highest. */
const ZONE_COLORS: (keyof ThemeColors)[] = ['outline', 'accent', 'accent', 'warning', 'danger'];

interface ZoneCardProps {
  title: string;
  note: string;
  unit: string;
  /** Ascending. */
  zones: AnyZone[];
}

export function ZoneCard({ title, note, unit, zones }: ZoneCardProps): ReactElement {
  const t = useMatchText();
  const totalSec = sum(zones, zone => zone.durationSec);

  function describeRange({ min, max }: AnyZone): string {
    if (max === null) return t('zones.above', { min, unit });
    return min === 0 ? t('zones.upTo', { max, unit }) : t('zones.between', { min, max, unit });
  }

  function renderZone(zone: AnyZone, index: number): ReactElement {
    const share = totalSec > 0 ? zone.durationSec / totalSec : 0;
    return (
      <View key={zone.id} accessible style={styles.zone}>
        <View style={styles.texts}>
          <View style={styles.name}>
            <AppText variant="bodyStrong">{t(`zones.name.${zone.id}`)}</AppText>
            <AppText variant="caption" color="secondary">
              {describeRange(zone)}
            </AppText>
          </View>
          <AppText variant="bodyStrong">{formatClock(zone.durationSec)}</AppText>
          <AppText variant="caption" color="secondary" align="right" style={styles.share}>
            {share > 0 && share < 0.01 ? '<1' : Math.round(share * 100)}%
          </AppText>
        </View>
        <ProgressBar fraction={share > 0 ? Math.max(share, 0.02) : 0} color={ZONE_COLORS[index]} />
      </View>
    );
  }

  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {note}
        </AppText>
      </View>
      {zones.map(renderZone).reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({
  zone: { gap: spacing.xs },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  share: { minWidth: 28, marginLeft: spacing.xs },
});
