import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { AdBanner } from '@data/gateways/adSlot';
import { AppText, Pill, TouchableCard } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { radii, spacing } from '@ui/shared/theme';

export function AdBannerView({ banner }: { banner: AdBanner }): ReactElement {
  const { t } = useTranslation('profile');
  const { headline, advertiser, url } = banner;
  return (
    <TouchableCard
      role="link"
      aria-label={t('ad.description', { advertiser, headline })}
      onPress={() => Linking.openURL(url).catch(showErrorToast)}
      style={styles.banner}
    >
      <Pill tone="neutral" label={t('ad.label')} />
      <View style={styles.texts}>
        <AppText variant="captionStrong" numberOfLines={1}>
          {headline}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {advertiser}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
