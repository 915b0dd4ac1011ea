import { addWeeks, format, parseISO } from 'date-fns';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DATE_FORMAT,
  LOCATION_LIMITS,
  MAX_MEMBER_COUNT,
  MAX_OCCURRENCE_COUNT,
  SESSION_TITLE_LIMITS,
  type SessionForm,
} from '@data/teams/forms';
import { AppText, Card, Divider, Field, ListRow, RowGroup, SwitchRow } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

import { formatDate } from '../../format';
import { useNow } from '../../hooks/useNow';
import { FormTextField } from '../FormTextField';
import { DateCalendar } from './DateCalendar';
import { StepperRow } from './StepperRow';
import { TimeSheet } from './TimeSheet';

const DEFAULT_OCCURRENCE_COUNT = 12;
const DEFAULT_PLAYER_LIMIT = 10;

interface SessionFieldsProps {
  control: Control<SessionForm>;
  /** The length of a series is set when it is created. */
  canRepeat: boolean;
}

export function SessionFields({ control, canRepeat }: SessionFieldsProps): ReactElement {
  const { t } = useTranslation('teams');
  const nowMs = useNow();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const { field: occurrenceCount } = useController({ control, name: 'occurrenceCount' });
  const { field: playerLimit } = useController({ control, name: 'playerLimit' });

  const firstDay = parseISO(date.value);
  const laterDays = Array.from({ length: occurrenceCount.value - 1 }, (_, index) =>
    addWeeks(firstDay, index + 1),
  );
  const lastDay = laterDays.at(-1);
  const timeErrorCode = timeState.error?.message as 'inPast' | 'skipped' | undefined;
  const timeError = timeErrorCode && t(`sessionForm.${timeErrorCode}`);

  // Submitting focuses the first invalid field. This one can be off screen, so its sheet opens.
  useImperativeHandle(time.ref, () => ({ focus: () => setIsPickingTime(true) }), []);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        limits={SESSION_TITLE_LIMITS}
        label={t('sessionForm.name')}
        placeholder={t('sessionForm.namePlaceholder')}
        requiredMessage={t('sessionForm.nameRequired')}
      />
      <FormTextField
        control={control}
        name="location"
        limits={LOCATION_LIMITS}
        label={t('sessionForm.location')}
        placeholder={t('sessionForm.locationPlaceholder')}
      />
      <Field label={t('sessionForm.when')} error={timeError}>
        <Card style={styles.when}>
          <DateCalendar
            value={date.value}
            minDate={format(nowMs, DATE_FORMAT)}
            repeatedDates={laterDays.map(day => format(day, DATE_FORMAT))}
            onChange={date.onChange}
          />
          <View style={styles.time}>
            <Divider />
            <ListRow
              icon="clock-outline"
              title={t('sessionForm.kickOff')}
              subtitle={formatDate(firstDay, nowMs, 'day')}
              trailing={<AppText variant="figureSmall">{time.value}</AppText>}
              onPress={() => setIsPickingTime(true)}
            />
          </View>
        </Card>
      </Field>
      <RowGroup>
        {canRepeat && (
          <View>
            <SwitchRow
              icon="repeat"
              title={t('sessionForm.repeat')}
              subtitle={
                lastDay
                  ? t('sessionForm.repeatOn', {
                      weekday: format(firstDay, 'EEEE'),
                      date: formatDate(lastDay, nowMs, 'shortDay'),
                    })
                  : t('sessionForm.repeatOff')
              }
              isOn={lastDay !== undefined}
              onChange={isOn => occurrenceCount.onChange(isOn ? DEFAULT_OCCURRENCE_COUNT : 1)}
            />
            {lastDay && (
              <StepperRow
                label={t('sessionForm.weeks')}
                value={occurrenceCount.value}
                min={2}
                max={MAX_OCCURRENCE_COUNT}
                onChange={occurrenceCount.onChange}
              />
            )}
          </View>
        )}
        <View>
          <SwitchRow
            icon="account-multiple-outline"
            title={t('sessionForm.limit')}
            subtitle={t('sessionForm.limitHint')}
            isOn={playerLimit.value !== null}
            onChange={isOn => playerLimit.onChange(isOn ? DEFAULT_PLAYER_LIMIT : null)}
          />
          {playerLimit.value !== null && (
            <StepperRow
              label={t('sessionForm.places')}
              value={playerLimit.value}
              min={1}
              max={MAX_MEMBER_COUNT}
              onChange={playerLimit.onChange}
            />
          )}
        </View>
      </RowGroup>
      <TimeSheet
        isVisible={isPickingTime}
        value={time.value}
        error={timeError}
        onChange={time.onChange}
        onClose={() => setIsPickingTime(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  when: { gap: spacing.xs, paddingHorizontal: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  time: { paddingHorizontal: spacing.lg },
});
