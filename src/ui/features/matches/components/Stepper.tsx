import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, type IconName } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

export interface StepperButton {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface StepperProps {
  label: string;
  value?: string;
  buttons: StepperButton[];
}

/** A value with the buttons that change it. It is the accessible alternative to a gesture. */
export function Stepper({ label, value, buttons }: StepperProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {value ? (
          <AppText variant="figureSmall" aria-live="polite">
            {value}
          </AppText>
        ) : null}
      </View>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <IconButton key={button.label} {...button} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: 6 },
});
