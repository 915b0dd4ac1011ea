import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, RadioRow, RowGroup } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import { ProfileFields, useProfileForm } from '@ui/shared/profileForm';

import type { ProfileStepModel } from '../hooks/useSignInModel';
import { SignInStep } from './SignInStep';

export function ProfileStep(model: ProfileStepModel): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useProfileForm(model.accountProfile);
  const values = useWatch({ control: form.control });
  const choices = [
    { name: 'account', icon: 'cloud-outline', ...model.accountProfile },
    { name: 'phone', icon: 'cellphone', ...model.phoneProfile },
  ] as const;

  const footer = (
    <Button
      label={t('profile.save')}
      isBusy={form.formState.isSubmitting}
      onPress={form.handleSubmit(fields => model.saveProfile(fields).catch(showErrorToast))}
    />
  );
  return (
    <SignInStep title={t('profile.title')} body={t('profile.body')} footer={footer}>
      <View role="radiogroup" aria-label={t('profile.title')}>
        <RowGroup>
          {choices.map(({ name, icon, displayName, gender }) => (
            <RadioRow
              key={name}
              icon={icon}
              title={t(`profile.${name}`)}
              subtitle={t('profile.summary', {
                name: displayName,
                gender: t(`common:gender.${gender}`),
              })}
              isSelected={values.displayName === displayName && values.gender === gender}
              onSelect={() => form.reset({ displayName, gender })}
            />
          ))}
        </RowGroup>
      </View>
      <ProfileFields control={form.control} />
    </SignInStep>
  );
}
