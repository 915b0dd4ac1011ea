import type { ReactElement } from 'react';

import { RowGroup, type IconName } from '@ui/shared/components';

import type { AdjustPitchModel } from '../../hooks/useAdjustPitchModel';
import { useMatchText } from '../../hooks/useMatchText';
import { PITCH_LIMITS, roundPitch, type PitchTransform } from '../../pitchTransform';
import { Stepper, type StepperButton } from '../Stepper';

const ACTIONS = {
  left: { icon: 'arrow-left', transform: { rightM: -1 } },
  right: { icon: 'arrow-right', transform: { rightM: 1 } },
  up: { icon: 'arrow-up', transform: { downM: -1 } },
  down: { icon: 'arrow-down', transform: { downM: 1 } },
  swapEnds: { icon: 'swap-horizontal', transform: { clockwiseDeg: 180 } },
  anticlockwise: { icon: 'rotate-left', transform: { clockwiseDeg: -1 } },
  clockwise: { icon: 'rotate-right', transform: { clockwiseDeg: 1 } },
  shorter: { icon: 'minus', transform: { lengthChangeM: -1 } },
  longer: { icon: 'plus', transform: { lengthChangeM: 1 } },
  narrower: { icon: 'minus', transform: { widthChangeM: -1 } },
  wider: { icon: 'plus', transform: { widthChangeM: 1 } },
} satisfies Record<string, { icon: IconName; transform: PitchTransform }>;

export function PitchControls({
  pitch,
  applyTransform,
}: Pick<AdjustPitchModel, 'pitch' | 'applyTransform'>): ReactElement {
  const t = useMatchText();
  const { bearingDeg, lengthM, widthM } = roundPitch(pitch);

  function createButton(action: keyof typeof ACTIONS, isDisabled = false): StepperButton {
    const { icon, transform } = ACTIONS[action];
    const label = t(`adjust.action.${action}`);
    return { icon, label, isDisabled, onPress: () => applyTransform(transform) };
  }

  return (
    <RowGroup>
      <Stepper
        label={t('adjust.move')}
        buttons={(['left', 'right', 'up', 'down'] as const).map(action => createButton(action))}
      />
      <Stepper
        label={t('adjust.turn')}
        value={`${bearingDeg}°`}
        buttons={[createButton('anticlockwise'), createButton('clockwise')]}
      />
      <Stepper
        label={t('adjust.length')}
        value={`${lengthM} ${t('common:unit.m')}`}
        buttons={[
          createButton('shorter', lengthM <= PITCH_LIMITS.lengthM.min),
          createButton('longer', lengthM >= PITCH_LIMITS.lengthM.max),
        ]}
      />
      <Stepper
        label={t('adjust.width')}
        value={`${widthM} ${t('common:unit.m')}`}
        buttons={[
          createButton('narrower', widthM <= PITCH_LIMITS.widthM.min),
          createButton('wider', widthM >= PITCH_LIMITS.widthM.max),
        ]}
      />
      <Stepper label={t('adjust.action.swapEnds')} buttons={[createButton('swapEnds')]} />
    </RowGroup>
  );
}
