import { format, parseISO } from 'date-fns';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DATE_FORMAT, type SessionForm } from '@data/teams/forms';
import { AppText, Card, Divider, Field, ListRow } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { formatDate } from '../../format';
import { DateCalendar } from './DateCalendar';
import { TimeSheet } from './TimeSheet';

interface StartFieldProps {
  control: Control<SessionForm>;
  /** The later occurrences of a weekly session. */
  repeatedDays: Date[];
  nowMs: number;
}

/** The date and the kick-off time. */
export function StartField({ control, repeatedDays, nowMs }: StartFieldProps): ReactElement {
  const { t } = useTranslation('teams');
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const errorCode = fieldState.error?.message as 'inPast' | 'skipped' | undefined;
  const error = errorCode && t(`sessionForm.${errorCode}`);

  function openTimeSheet(): void {
    Keyboard.dismiss();
    setIsPickingTime(true);
  }

  // Submitting focuses the first invalid field. This one can be off screen, so its sheet opens.
  useImperativeHandle(time.ref, () => ({ focus: openTimeSheet }));

  return (
    <Field label={t('sessionForm.when')} error={error}>
      <Card style={styles.card}>
        <DateCalendar
          value={date.value}
          minDate={format(nowMs, DATE_FORMAT)}
          repeatedDates={repeatedDays.map(day => format(day, DATE_FORMAT))}
          onChange={date.onChange}
        />
        <View style={styles.time}>
          <Divider />
          <ListRow
            icon="clock-outline"
            title={t('sessionForm.kickOff')}
            subtitle={formatDate(parseISO(date.value), nowMs, 'day')}
            trailing={<AppText variant="figureSmall">{time.value}</AppText>}
            onPress={openTimeSheet}
          />
        </View>
      </Card>
      <TimeSheet
        isVisible={isPickingTime}
        value={time.value}
        error={error}
        onChange={time.onChange}
        onClose={() => setIsPickingTime(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  time: { paddingHorizontal: spacing.lg },
});
