import { addDays, format, parseISO, startOfWeek } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';

import { AppText, IconButton, Touchable } from '@ui/shared/components';
import { DATE_PATTERNS } from '@ui/shared/format';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '@ui/shared/theme';

const MONDAY = 1;
const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, index) =>
  format(addDays(startOfWeek(0, { weekStartsOn: MONDAY }), index), 'EEE'),
);

/** The library reads its theme once, so the themed parts are our own header and day components. */
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface HeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (count: number) => void;
}

function Header({ month, addMonth }: HeaderProps): ReactElement {
  const { t } = useTranslation('teams');
  const styles = useStyles();
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="heading" style={styles.month}>
          {month.toString(DATE_PATTERNS.monthWithYear)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('sessionForm.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('sessionForm.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="label"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.1}
            style={styles.weekday}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; marked?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  const styles = useStyles();
  if (!date) return null;
  const isSelected = marking?.selected === true;
  const isDisabled = state === 'disabled';
  const unselectedColor = marking?.marked ? 'onAccentSoft' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.disc,
          state === 'today' && styles.today,
          marking?.marked && styles.repeated,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

interface DateCalendarProps {
  /** Dates are `yyyy-MM-dd`. */
  value: string;
  minDate: string;
  /** The later occurrences of a weekly session. */
  repeatedDates: string[];
  onChange: (date: string) => void;
}

export function DateCalendar({
  value,
  minDate,
  repeatedDates,
  onChange,
}: DateCalendarProps): ReactElement {
  const markedDates = Object.fromEntries(repeatedDates.map(date => [date, { marked: true }]));
  return (
    <Calendar
      current={value}
      minDate={minDate}
      firstDay={MONDAY}
      hideExtraDays
      theme={THEME}
      customHeader={Header}
      dayComponent={Day}
      markedDates={{ ...markedDates, [value]: { selected: true } }}
      onDayPress={day => onChange(day.dateString)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: spacing.md - 1 },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  repeated: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.accent },
}));
