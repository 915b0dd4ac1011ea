import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PermissionName, PermissionResult } from '@data/gateways/permissions';
import { AppText, Card, Icon } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

const ICONS = {
  location: { name: 'crosshairs-gps', color: 'accent' },
  health: { name: 'heart-pulse', color: 'danger' },
} as const;

interface PermissionCardProps {
  name: PermissionName;
  result?: PermissionResult;
}

export function PermissionCard({ name, result }: PermissionCardProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isDenied = result === 'denied';
  return (
    <Card style={styles.card}>
      <Icon {...ICONS[name]} size={28} />
      <View style={styles.texts}>
        <AppText variant="heading">{t(`permissions.${name}.title`)}</AppText>
        <AppText color="secondary">{t(`permissions.${name}.purpose`)}</AppText>
        {result && (
          <AppText
            aria-live="polite"
            variant="captionStrong"
            color={isDenied ? 'warning' : 'accent'}
          >
            {isDenied ? t(`permissions.${name}.denied`) : t(`permissions.${result}`)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xs },
});
