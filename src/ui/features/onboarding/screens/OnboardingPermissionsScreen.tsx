import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { Introduction } from '../components/Introduction';
import { OnboardingStep } from '../components/OnboardingStep';
import { PermissionCard } from '../components/PermissionCard';
import { usePermissionsModel } from '../hooks/usePermissionsModel';

export function OnboardingPermissionsScreen({
  navigation,
}: ScreenProps<'OnboardingPermissions'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const model = usePermissionsModel();
  const answer = model.state === 'answered' ? model : null;

  function openNextStep(): void {
    navigation.navigate('OnboardingWatch');
  }

  const buttons =
    model.state === 'answered' ? (
      <Button label={t('common:continue')} onPress={openNextStep} />
    ) : (
      <>
        <Button
          label={t('permissions.allow')}
          isBusy={model.state === 'asking'}
          onPress={model.requestAll}
        />
        <Button variant="link" label={t('permissions.skip')} onPress={openNextStep} />
      </>
    );
  return (
    <OnboardingStep step={2} buttons={buttons}>
      <Introduction
        icon="shield-check"
        title={t('permissions.title')}
        body={t('permissions.body')}
      />
      <PermissionCard name="location" result={answer?.results.location} />
      <PermissionCard name="health" result={answer?.results.health} />
      {answer?.openSettings && (
        <Button
          variant="link"
          label={t('permissions.openSettings')}
          onPress={answer.openSettings}
        />
      )}
    </OnboardingStep>
  );
}
