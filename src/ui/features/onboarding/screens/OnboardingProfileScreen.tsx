import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@data/hooks';
import { useSaveProfileMutation } from '@data/preferences/preferencesApi';
import { selectProfile } from '@data/preferences/preferencesSlice';
import { Button } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';
import type { ScreenProps } from '@ui/shared/navigation';
import { ProfileFields, useProfileForm } from '@ui/shared/profileForm';

import { HeatIllustration } from '../components/HeatIllustration';
import { Introduction } from '../components/Introduction';
import { OnboardingStep } from '../components/OnboardingStep';

export function OnboardingProfileScreen({
  navigation,
}: ScreenProps<'OnboardingProfile'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useProfileForm(useAppSelector(selectProfile));
  const [saveProfile, { isLoading }] = useSaveProfileMutation();
  const submit = form.handleSubmit(async fields => {
    const { error } = await saveProfile(fields);
    if (error) showErrorToast(error);
    else navigation.navigate('OnboardingPermissions');
  });
  return (
    <OnboardingStep
      step={1}
      buttons={<Button label={t('common:continue')} isBusy={isLoading} onPress={submit} />}
    >
      <HeatIllustration />
      <Introduction title={t('profile.title')} body={t('profile.body')} />
      <ProfileFields control={form.control} />
    </OnboardingStep>
  );
}
