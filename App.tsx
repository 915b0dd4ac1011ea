import type { ReactElement } from 'react';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createNativeGateways } from '@native/createNativeGateways';
import { AppRoot } from '@ui/app/AppRoot';
import { i18next } from '@ui/shared/i18n';

const gateways = createNativeGateways(i18next.t('tabs.team'));

export function App(): ReactElement {
  return <AppRoot gateways={gateways} initialMetrics={initialWindowMetrics} />;
}
