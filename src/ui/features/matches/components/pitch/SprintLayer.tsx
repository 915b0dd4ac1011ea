import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from '@domain/report/pitchProjection';
import { pitchColors } from '@ui/shared/theme';

import { buildArrowheadsPath, buildLinesPath } from './linePaths';

const STYLES = {
  normal: { stroke: pitchColors.highlight, strokeWidth: 7, strokeOpacity: 1 },
  dimmed: { stroke: pitchColors.highlight, strokeWidth: 6, strokeOpacity: 0.45 },
  selected: { stroke: pitchColors.sprint, strokeWidth: 12, strokeOpacity: 1 },
} as const;

interface SprintLayerProps {
  lines: Point[][];
  emphasis?: keyof typeof STYLES;
}

/** Draws any number of sprints as arrows in one path, as a child of `Pitch`. */
export function SprintLayer({ lines, emphasis = 'normal' }: SprintLayerProps): ReactElement {
  const style = STYLES[emphasis];
  return (
    <Path
      testID={`sprints-${emphasis}`}
      d={buildLinesPath(lines) + buildArrowheadsPath(lines, style.strokeWidth * 3)}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...style}
    />
  );
}
