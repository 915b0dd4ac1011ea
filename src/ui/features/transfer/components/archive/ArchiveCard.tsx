import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, type IconName } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { IconTile } from '../IconTile';

interface ArchiveCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function ArchiveCard({ icon, title, subtitle, children }: ArchiveCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone="accent" />
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
