import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { pitchColors } from '@ui/shared/theme';

import { useCardScale } from './cardLayout';
import { CardLabel, CardText } from './CardText';

const RADIUS = 45.5;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 9, fill: 'none' };

interface CardScoreProps {
  score: number | null;
  /** In card units. */
  diameter: number;
  /** Drawn inside the ring, below the score. */
  label?: string;
}

export function CardScore({ score, diameter, label }: CardScoreProps): ReactElement {
  const { t } = useTranslation();
  const size = useCardScale()(diameter);
  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? t('noScore') : t('energyScoreValue', { score })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={pitchColors.panel} />
          {score ? (
            <Circle
              {...RING}
              stroke={pitchColors.highlight}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          ) : null}
        </Svg>
      </View>
      <CardText
        size={diameter * 0.43}
        font="figure"
        style={label ? { marginVertical: -size * 0.05 } : null}
      >
        {score ?? '–'}
      </CardText>
      {label ? <CardLabel>{label}</CardLabel> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
