import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectStartup } from '@data/device/deviceSlice';
import { useAppSelector, useAppStore } from '@data/hooks';
import { startAppServices } from '@data/start';
import { ErrorState, Screen, ToastHost } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

import { RootNavigator } from './navigation/RootNavigator';

/** Starts the app's services and shows the navigator once the stored data is open. */
export function AppContent(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const startup = useAppSelector(selectStartup);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => startAppServices(store).stop, [store, attemptCount]);

  if (startup.status === 'failed') {
    return (
      <Screen>
        <ErrorState
          title={t('startup.failed')}
          message={getErrorMessage(startup.error)}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </Screen>
    );
  }
  // The plain background continues the launch screen.
  if (startup.status === 'loading') return <Screen>{null}</Screen>;
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
