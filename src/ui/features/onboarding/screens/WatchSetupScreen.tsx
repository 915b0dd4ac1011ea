import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation';

import { WatchGuide } from '../components/WatchGuide';
import { useWatchCheckModel } from '../hooks/useWatchCheckModel';

export function WatchSetupScreen({ navigation }: ScreenProps<'WatchSetup'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const model = useWatchCheckModel();
  const footer =
    model.status === 'installed' ? (
      <Button label={t('common:done')} onPress={navigation.goBack} />
    ) : (
      <Button label={t('watch.checkAgain')} isBusy={model.isChecking} onPress={model.checkAgain} />
    );
  return (
    <Screen header={<ScreenHeader title={t('watch.screenTitle')} />} footer={footer}>
      <WatchGuide {...model} />
    </Screen>
  );
}
