import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppIcon } from '@ui/shared/components';
import { darkColors, pitchColors, radii } from '@ui/shared/theme';

import { CARD_SIZE, useCardScale } from './cardLayout';
import { CardText } from './CardText';

const STRIPES_PATH = 'M72 0h72v450H72zM216 0h72v450h-72z';

const MAX_LARGE_HEADING_LENGTH = 20;

interface CardFrameProps {
  /** The view to capture. */
  ref: Ref<View>;
  heading: string;
  details: string;
  playerName: string;
  /** Drawn beside the heading. */
  badge?: ReactNode;
  /** `night` sets off content that is itself a pitch. */
  backdrop?: 'grass' | 'night';
  children: ReactNode;
}

/** Only the preview has round corners: some apps show transparent pixels of an image as black. */
export function CardFrame({
  ref,
  heading,
  details,
  playerName,
  badge,
  backdrop = 'grass',
  children,
}: CardFrameProps): ReactElement {
  const { t } = useTranslation('transfer');
  const scale = useCardScale();
  const isHeadingLong = heading.length > MAX_LARGE_HEADING_LENGTH;
  const { width, height } = CARD_SIZE;
  const size = { width: scale(width), height: scale(height) };
  return (
    <View style={styles.preview}>
      {/* Android removes a view that only affects layout, and a removed view cannot be captured. */}
      <View ref={ref} collapsable={false} testID="share-card" style={[styles[backdrop], size]}>
        {backdrop === 'grass' && (
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
              <Path d={STRIPES_PATH} fill={pitchColors.stripe} fillOpacity={0.55} />
            </Svg>
          </View>
        )}
        <View
          style={[styles.content, { paddingHorizontal: scale(22), paddingVertical: scale(18) }]}
        >
          <View style={[styles.row, { gap: scale(12) }]}>
            <View style={styles.fill}>
              <CardText
                size={isHeadingLong ? 16 : 24}
                numberOfLines={isHeadingLong ? 2 : 1}
                font="extraBold"
              >
                {heading}
              </CardText>
              <CardText size={14} font="semiBold" color="secondary">
                {details}
              </CardText>
            </View>
            {badge}
          </View>
          {children}
          <View style={[styles.row, { gap: scale(6) }]}>
            <CardText size={14} style={styles.fill}>
              {playerName}
            </CardText>
            <AppIcon size={scale(22)} />
            <CardText size={15} font="extraBold">
              {t('share.brand')}
            </CardText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.card },
  grass: { backgroundColor: pitchColors.grass },
  night: { backgroundColor: darkColors.surface },
  content: { flex: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
