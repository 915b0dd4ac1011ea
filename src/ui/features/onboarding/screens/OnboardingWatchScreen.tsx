import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettingsMutation } from '@data/preferences/preferencesApi';
import { Button } from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/errorToast';

import { OnboardingStep } from '../components/OnboardingStep';
import { WatchGuide } from '../components/WatchGuide';
import { useWatchCheckModel } from '../hooks/useWatchCheckModel';

export function OnboardingWatchScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  const model = useWatchCheckModel();
  const [updateSettings, { isLoading }] = useUpdateSettingsMutation();

  function finishOnboarding(): void {
    updateSettings({ onboardingCompleted: true }).unwrap().catch(showErrorToast);
  }

  const buttons =
    model.status === 'installed' ? (
      <Button label={t('watch.finish')} isBusy={isLoading} onPress={finishOnboarding} />
    ) : (
      <>
        <Button
          label={t('watch.checkAgain')}
          isBusy={model.isChecking}
          onPress={model.checkAgain}
        />
        <Button
          variant="link"
          label={t('watch.later')}
          isBusy={isLoading}
          onPress={finishOnboarding}
        />
      </>
    );
  return (
    <OnboardingStep step={3} buttons={buttons}>
      <WatchGuide {...model} />
    </OnboardingStep>
  );
}
