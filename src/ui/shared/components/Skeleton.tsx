import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, spacing, useNativeDriver, useTheme } from '../theme';

const PULSE_DURATION_MS = 700;

/** Pulses its `SkeletonBlock` children and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const pulse = Animated.loop(
      Animated.sequence(
        [0.5, 1].map(toValue =>
          Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver }),
        ),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.stack, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width,
  radius = radii.card,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
