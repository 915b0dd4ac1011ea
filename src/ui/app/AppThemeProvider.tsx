import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { useAppSelector } from '@data/hooks';
import { selectSettings } from '@data/preferences/preferencesSlice';
import { useGateways } from '@ui/shared/gateways';
import { ThemeProvider, useTheme } from '@ui/shared/theme';

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

/** Applies the theme that the player chose in Settings. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useAppSelector(state => selectSettings(state).theme);
  const { device } = useGateways();

  useEffect(() => {
    device.overrideColorScheme(preference === 'system' ? null : preference);
  }, [device, preference]);

  return (
    <ThemeProvider preference={preference}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
