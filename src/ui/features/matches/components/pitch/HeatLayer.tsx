import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { pitchColors } from '@ui/shared/theme';

const BAND_OPACITIES = [0.4, 0.6, 0.8, 0.9, 0.95, 1];

/** Draws one contour path for each heat band, coolest first, as a child of `Pitch`. */
export function HeatLayer({ paths }: { paths: readonly string[] }): ReactElement {
  return (
    <>
      {paths.map((path, band) => (
        <Path
          key={band}
          d={path}
          fill={pitchColors.heatBands[band]}
          fillOpacity={BAND_OPACITIES[band]}
          fillRule="evenodd"
        />
      ))}
    </>
  );
}
