import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  /** Drawn at the top right, for example the personal-best trophy. */
  badge?: ReactNode;
  /** Drawn below the value, for example the change. */
  children?: ReactNode;
}

export function StatTile({ label, value, unit, badge, children }: StatTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <View style={styles.labelRow}>
        <AppText variant="label" color="secondary" style={styles.label}>
          {label}
        </AppText>
        {badge}
      </View>
      <View style={styles.valueRow}>
        <AppText variant="figure">{value}</AppText>
        {unit ? (
          <AppText variant="caption" color="secondary">
            {unit}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

/** One row of equally wide tiles. */
export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: 0, padding: spacing.md, borderRadius: radii.control },
  labelRow: { minHeight: 16, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 3 },
});
