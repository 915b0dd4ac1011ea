import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

const BENEFITS = [
  { name: 'backup', icon: 'cloud-check-outline' },
  { name: 'teams', icon: 'account-group-outline' },
  { name: 'privacy', icon: 'lock-outline' },
] as const;

export function AccountBenefits(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon name={icon} color="accent" />
          <AppText variant="caption" color="secondary" style={styles.text}>
            {t(`email.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.md, marginTop: spacing.lg, paddingHorizontal: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
