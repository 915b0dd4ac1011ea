import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SeriesPaths } from './seriesPaths';

interface SeriesLayerProps extends SeriesPaths {
  color: string;
  strokeWidth: number;
}

/** A line with a tinted area below it. */
export function SeriesLayer({
  linePath,
  areaPath,
  color,
  strokeWidth,
}: SeriesLayerProps): ReactElement {
  return (
    <>
      <Path d={areaPath} fill={color} fillOpacity={0.14} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
