import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@ui/shared/components';
import { useIsLargeText } from '@ui/shared/hooks/useIsLargeText';
import { spacing } from '@ui/shared/theme';

interface StepperRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperRow({ label, value, min, max, onChange }: StepperRowProps): ReactElement {
  const { t } = useTranslation('teams');
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, !isLargeText && styles.indented]}>
      <AppText color="secondary" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="minus"
        label={t('form.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="figureSmall" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('form.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
  indented: { paddingLeft: 36 },
  label: { flex: 1 },
  value: { minWidth: 40 },
});
