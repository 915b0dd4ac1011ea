import { addWeeks, format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  LOCATION_LIMITS,
  MAX_MEMBER_COUNT,
  MAX_OCCURRENCE_COUNT,
  SESSION_TITLE_LIMITS,
  type SessionForm,
} from '@data/teams/forms';
import { RowGroup, SwitchRow } from '@ui/shared/components';

import { formatDate } from '../../format';
import { useNow } from '../../hooks/useNow';
import { FormTextField } from '../FormTextField';
import { StartField } from './StartField';
import { StepperRow } from './StepperRow';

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
  const { field: occurrenceCount } = useController({ control, name: 'occurrenceCount' });
  const { field: playerLimit } = useController({ control, name: 'playerLimit' });

  const firstDay = parseISO(useWatch({ control, name: 'date' }));
  const laterDays = Array.from({ length: occurrenceCount.value - 1 }, (_, index) =>
    addWeeks(firstDay, index + 1),
  );
  const lastDay = laterDays.at(-1);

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
      <StartField control={control} repeatedDays={laterDays} nowMs={nowMs} />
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
              label={t('sessionForm.playerLimit')}
              value={playerLimit.value}
              min={1}
              max={MAX_MEMBER_COUNT}
              onChange={playerLimit.onChange}
            />
          )}
        </View>
      </RowGroup>
    </>
  );
}
