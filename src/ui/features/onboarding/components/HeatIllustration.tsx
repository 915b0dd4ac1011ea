import { range } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildHeatPaths, FULL_DETAIL, type HeatPoint } from '@domain/report/heatmap';
import { HeatLayer, Pitch } from '@ui/features/matches';

/** Where a mezzala plays: the half-space between the centre and the wing. Pitch view units. */
const AREAS = [
  { x: 640, y: 470, radius: 150, weightSec: 1.5 },
  { x: 560, y: 330, radius: 120, weightSec: 0.7 },
  { x: 350, y: 450, radius: 170, weightSec: 0.7 },
  { x: 870, y: 370, radius: 150, weightSec: 0.65 },
  { x: 620, y: 420, radius: 260, weightSec: 0.9 },
];
const POINTS_PER_AREA = 70;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function createPoints(): HeatPoint[] {
  return AREAS.flatMap(({ x, y, radius, weightSec }) =>
    range(POINTS_PER_AREA).map(index => {
      const distance = radius * (index / POINTS_PER_AREA) ** 0.8;
      const angle = index * GOLDEN_ANGLE;
      return {
        x: x + distance * Math.cos(angle),
        y: y + 0.8 * distance * Math.sin(angle),
        weightSec,
      };
    }),
  );
}

export function HeatIllustration(): ReactElement {
  const { t } = useTranslation('onboarding');
  const paths = useMemo(() => buildHeatPaths(createPoints(), FULL_DETAIL), []);
  return (
    <Pitch label={t('profile.picture')}>
      <HeatLayer paths={paths} />
    </Pitch>
  );
}
