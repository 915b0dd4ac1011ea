import '@ui/shared/i18n';

import { useState, type ReactElement } from 'react';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Gateways } from '@data/gateways';
import { createAppStore } from '@data/store';
import { GatewaysContext } from '@ui/shared/gateways';

import { AppContent } from './AppContent';
import { AppThemeProvider } from './AppThemeProvider';
import { CrashBoundary } from './CrashBoundary';

interface AppRootProps {
  gateways: Gateways;
  /** The safe area before the first layout. */
  initialMetrics?: Metrics | null;
}

export function AppRoot({ gateways, initialMetrics }: AppRootProps): ReactElement {
  const [store] = useState(() => createAppStore(gateways));
  return (
    <GatewaysContext value={gateways}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <AppThemeProvider>
            <CrashBoundary>
              <AppContent />
            </CrashBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </Provider>
    </GatewaysContext>
  );
}
