import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Recording } from '@domain/types';
import { AppText, Button, ChipGroup, IconButton, RowGroup } from '@ui/shared/components';
import { formatClock } from '@ui/shared/format';
import { spacing } from '@ui/shared/theme';

import { useMatchText } from '../../hooks/useMatchText';
import type { TrimModel } from '../../hooks/useTrimModel';
import { addBreak, moveHandle, removeBreak, toTrim } from '../../trimHandles';
import { Stepper, type StepperButton } from '../Stepper';

const STEPS = [
  { name: 'fine', stepSec: 10 },
  { name: 'medium', stepSec: 60 },
  { name: 'coarse', stepSec: 300 },
] as const;

interface TrimControlsProps extends Pick<TrimModel, 'handles' | 'setHandles'> {
  recording: Recording;
}

export function TrimControls({ handles, setHandles, recording }: TrimControlsProps): ReactElement {
  const t = useMatchText();
  const [stepSec, setStepSec] = useState(60);
  const handlesWithNewBreak = addBreak(handles, recording);

  function renderStepper(index: number, label: string, name = label): ReactElement {
    function createButton(direction: 'earlier' | 'later'): StepperButton {
      const isLater = direction === 'later';
      const timeSec = handles[index] + (isLater ? stepSec : -stepSec);
      const moved = moveHandle(handles, index, timeSec, recording.elapsedSec);
      return {
        icon: isLater ? 'plus' : 'minus',
        label: t(`trim.${direction}`, { name }),
        isDisabled: moved[index] === handles[index],
        onPress: () => setHandles(moved),
      };
    }
    return (
      <Stepper
        label={label}
        value={formatClock(handles[index])}
        buttons={[createButton('earlier'), createButton('later')]}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {renderStepper(0, t('trim.start'))}
        {renderStepper(handles.length - 1, t('trim.end'))}
        <View style={styles.row}>
          <AppText variant="caption" color="secondary">
            {t('trim.stepLabel')}
          </AppText>
          <ChipGroup
            label={t('trim.stepLabel')}
            options={STEPS.map(step => ({
              value: step.stepSec,
              label: t(`trim.step.${step.name}`),
            }))}
            value={stepSec}
            onChange={setStepSec}
          />
        </View>
      </RowGroup>
      {toTrim(handles).breaks.map((_, breakIndex) => {
        const name = t('trim.break', { number: breakIndex + 1 });
        return (
          <RowGroup key={breakIndex}>
            <View style={styles.row}>
              <AppText role="heading" aria-level={2} variant="heading">
                {name}
              </AppText>
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={t('trim.removeBreak', { name })}
                onPress={() => setHandles(removeBreak(handles, breakIndex))}
              />
            </View>
            {renderStepper(2 * breakIndex + 1, t('trim.from'), t('trim.breakStart', { name }))}
            {renderStepper(2 * breakIndex + 2, t('trim.to'), t('trim.breakEnd', { name }))}
          </RowGroup>
        );
      })}
      {handlesWithNewBreak && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('trim.addBreak')}
          onPress={() => setHandles(handlesWithNewBreak)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
});
