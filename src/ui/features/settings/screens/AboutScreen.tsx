import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, ListRow, RowGroup, Screen, ScreenHeader } from '@ui/shared/components';
import { useGateways } from '@ui/shared/gateways';
import { spacing } from '@ui/shared/theme';

const TOPICS = [
  { key: 'route', icon: 'lock' },
  { key: 'account', icon: 'cloud-off-outline' },
  { key: 'ads', icon: 'shield-check' },
  { key: 'accuracy', icon: 'crosshairs-gps' },
  { key: 'relay', icon: 'watch-export' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { device, watch } = useGateways();
  const { appVersion, buildNumber } = device;
  const topics = TOPICS.filter(({ key }) => key !== 'relay' || watch.platform === 'wearos');
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.identity}>
        <AppIcon size={88} />
        <AppText variant="display">{t('about.name')}</AppText>
        <AppText color="secondary" align="center">
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('about.version', { appVersion, buildNumber })}
        </AppText>
      </View>
      <RowGroup>
        {topics.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`about.${key}.title`)}
            subtitle={t(`about.${key}.body`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="secondary" align="center">
        {t('about.credits')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
