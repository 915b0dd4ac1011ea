import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme, type TextVariant, type ThemeColors } from '../theme';
import { AppText } from './AppText';

const FILL_DURATION_MS = 600;

const SIZES = {
  small: { diameter: 52, strokeWidth: 5, variant: 'figureSmall' },
  medium: { diameter: 88, strokeWidth: 8, variant: 'figureLarge' },
  large: { diameter: 116, strokeWidth: 11, variant: 'figureHero' },
} satisfies Record<string, { diameter: number; strokeWidth: number; variant: TextVariant }>;

/** Rises from 0 to 1 after mounting, or stays at 1 when `isEnabled` is false. */
function useFillProgress(isEnabled: boolean): number {
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const value = new Animated.Value(0);
    value.addListener(state => setProgress(state.value));
    Animated.timing(value, {
      toValue: 1,
      duration: FILL_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
    return () => value.stopAnimation();
  }, [isEnabled]);
  return isEnabled ? progress : 1;
}

interface ScoreRingProps {
  score: number | null;
  size?: keyof typeof SIZES;
  color?: keyof ThemeColors;
  isAnimated?: boolean;
}

export function ScoreRing({
  score,
  size = 'small',
  color = 'accent',
  isAnimated = false,
}: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const progress = useFillProgress(isAnimated && !isMotionReduced);
  const { diameter, strokeWidth, variant } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('noScore') : t('energyScoreValue', { score })}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={styles.arc}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.raised} />
          {score ? (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score * progress) / 100, circumference]}
            />
          ) : null}
        </Svg>
      </View>
      <AppText
        allowFontScaling={false}
        variant={variant}
        color={score === null ? 'secondary' : 'text'}
      >
        {score ?? '–'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
