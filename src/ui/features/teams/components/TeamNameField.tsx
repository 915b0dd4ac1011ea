import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEAM_NAME_LIMITS, type TeamForm } from '@data/teams/forms';

import { FormTextField } from './FormTextField';

interface TeamNameFieldProps {
  control: Control<TeamForm>;
  onSubmit: () => void;
}

export function TeamNameField({ control, onSubmit }: TeamNameFieldProps): ReactElement {
  const { t } = useTranslation('teams');
  return (
    <FormTextField
      control={control}
      name="name"
      limits={TEAM_NAME_LIMITS}
      label={t('create.name')}
      hint={t('create.nameHint')}
      placeholder={t('create.namePlaceholder')}
      requiredMessage={t('create.nameRequired')}
      autoFocus
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
