import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { pitchColors } from '../theme';

/** The mark of assets/icon.svg. */
export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={205} fill={pitchColors.stripe} />
      <Path d="M205 0h205v1024H205zM614 0h205v1024H614z" fill={pitchColors.grass} />
      <Path
        d="M262 704 372 340 512 612 652 340 735 615"
        fill="none"
        stroke={pitchColors.text}
        strokeWidth={92}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={772} cy={738} r={56} fill={pitchColors.highlight} />
    </Svg>
  );
}
