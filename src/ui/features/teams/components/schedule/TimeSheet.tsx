import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Banner, BottomSheet, Button, Field, Touchable } from '@ui/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@ui/shared/theme';

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

interface NumberGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.cell, option === value && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={option === value ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.5}
              >
                {option}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

interface TimeSheetProps {
  isVisible: boolean;
  /** `HH:mm`. */
  value: string;
  error?: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({ value, error, onChange, ...sheet }: TimeSheetProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const [hour, minute] = value.split(':');
  return (
    <BottomSheet {...sheet} title={t('sessionForm.kickOffAt', { time: value })}>
      <NumberGrid
        label={t('sessionForm.hour')}
        options={HOURS}
        value={hour}
        onChange={newHour => onChange(`${newHour}:${minute}`)}
      />
      <NumberGrid
        label={t('sessionForm.minute')}
        options={MINUTES}
        value={minute}
        onChange={newMinute => onChange(`${hour}:${newMinute}`)}
      />
      {error ? <Banner tone="danger" icon="alert-circle-outline" title={error} /> : null}
      <Button label={t('common:done')} onPress={sheet.onClose} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  target: { width: '16.66%', height: MIN_TOUCH_SIZE, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 3,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.accent },
}));
