import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, RowGroup, Skeleton, SkeletonBlock } from '@ui/shared/components';
import { radii, spacing } from '@ui/shared/theme';

import type { WatchCheckModel } from '../hooks/useWatchCheckModel';
import { Introduction } from './Introduction';

const STEP_KEYS = ['first', 'second', 'third'] as const;

/** The install steps, or the recording steps once the watch app is installed. */
export function WatchGuide({ status, platform }: WatchCheckModel): ReactElement {
  const { t } = useTranslation('onboarding');
  if (status === null) {
    return (
      <Skeleton>
        <SkeletonBlock height={88} width={88} radius={radii.round} />
        <SkeletonBlock height={72} />
        <SkeletonBlock height={180} />
      </Skeleton>
    );
  }
  const isInstalled = status === 'installed';
  return (
    <>
      <Introduction
        icon={isInstalled ? 'check-bold' : 'watch'}
        title={t(`watch.${status}.title`)}
        body={t(`watch.${status}.body`)}
      />
      <RowGroup>
        {STEP_KEYS.map((key, index) => (
          <View key={key} style={styles.step}>
            <AppText variant="figureSmall" color="accent" style={styles.number}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>
              {t(`watch.${isInstalled ? 'recordSteps' : platform}.${key}`)}
            </AppText>
          </View>
        ))}
      </RowGroup>
      {isInstalled && platform === 'watchos' && (
        <Banner
          tone="neutral"
          icon="bluetooth-off"
          title={t('watch.phoneGpsTitle')}
          body={t('watch.phoneGpsBody')}
        />
      )}
      {!isInstalled && (
        <Banner
          tone="neutral"
          icon="tray-arrow-down"
          title={t('watch.otherWatchTitle')}
          body={t('watch.otherWatchBody')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  number: { minWidth: spacing.lg },
  text: { flex: 1 },
});
