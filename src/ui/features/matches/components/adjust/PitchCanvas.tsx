import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { MatchReport } from '@domain/report/matchReport';
import type { Point } from '@domain/report/pitchProjection';
import { buildRoute } from '@domain/report/route';
import type { Sport } from '@domain/types';
import { pitchColors, radii } from '@ui/shared/theme';

import type { AdjustPitchModel } from '../../hooks/useAdjustPitchModel';
import { useMatchText } from '../../hooks/useMatchText';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { getGestureTransform } from '../../pitchTransform';
import { buildArrowheadsPath, buildLinesPath, buildRoutePath } from '../pitch/linePaths';
import { buildMarkingsPath } from '../pitch/markings';

const ASPECT_RATIO = 1.36;

function readTouches({ nativeEvent }: GestureResponderEvent): Point[] {
  return nativeEvent.touches.slice(0, 2).map(touch => ({ x: touch.pageX, y: touch.pageY }));
}

interface PitchCanvasProps extends Pick<
  AdjustPitchModel,
  'initialPitch' | 'pitch' | 'applyTransform'
> {
  report: MatchReport;
  sport: Sport;
}

/**
 * The fixed route with the movable pitch over it. Keep it outside a ScrollView: on iOS a
 * JavaScript responder cannot stop an enclosing one from taking vertical drags.
 */
export function PitchCanvas({
  report,
  sport,
  initialPitch,
  pitch,
  applyTransform,
}: PitchCanvasProps): ReactElement {
  const t = useMatchText();
  const [canvasWidth, handleLayout] = useMeasuredWidth();
  const previousTouches = useRef<Point[]>([]);
  const routePath = useMemo(() => buildRoutePath(buildRoute(report).lines), [report]);

  const { lengthM, widthM } = pitch;
  const viewWidthM = Math.max(
    initialPitch.lengthM * 1.3,
    lengthM * 1.1,
    widthM * 1.2 * ASPECT_RATIO,
  );
  const viewHeightM = viewWidthM / ASPECT_RATIO;
  const metresPerPoint = viewWidthM / canvasWidth;
  const toView = `rotate(${90 - initialPitch.bearingDeg}) translate(${-initialPitch.eastM} ${initialPitch.northM})`;
  const toPitch = `translate(${pitch.eastM} ${-pitch.northM}) rotate(${pitch.bearingDeg - 90})`;

  const arrow = [-1, 1].map(side => ({
    x: (side * lengthM) / 14,
    y: -widthM / 2 - 10 * metresPerPoint,
  }));
  const arrowPath = buildLinesPath([arrow]) + buildArrowheadsPath([arrow], 7 * metresPerPoint);

  function recordTouches(event: GestureResponderEvent): void {
    previousTouches.current = readTouches(event);
  }

  function followTouches(event: GestureResponderEvent): void {
    const touches = readTouches(event);
    if (touches.length > 0 && touches.length === previousTouches.current.length) {
      applyTransform(getGestureTransform(previousTouches.current, touches, metresPerPoint));
    }
    previousTouches.current = touches;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('adjust.summary', { length: Math.round(lengthM), width: Math.round(widthM) })}
      style={styles.canvas}
      onLayout={handleLayout}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-viewWidthM / 2} ${-viewHeightM / 2} ${viewWidthM} ${viewHeightM}`}
      >
        <G transform={toView}>
          <Rect
            transform={toPitch}
            x={-lengthM / 2}
            y={-widthM / 2}
            width={lengthM}
            height={widthM}
            fill={pitchColors.stripe}
          />
          <Path
            d={routePath}
            fill="none"
            stroke={pitchColors.highlight}
            strokeOpacity={0.55}
            strokeWidth={0.7 * metresPerPoint}
          />
          <Path
            transform={toPitch}
            d={buildMarkingsPath(sport, lengthM, widthM) + arrowPath}
            fill="none"
            stroke={pitchColors.text}
            strokeWidth={1.75 * metresPerPoint}
          />
        </G>
      </Svg>
      <View
        testID="pitch-canvas"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderStart={recordTouches}
        onResponderEnd={recordTouches}
        onResponderMove={followTouches}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: pitchColors.grass,
  },
});
