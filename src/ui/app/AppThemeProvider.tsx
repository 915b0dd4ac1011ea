import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { useAppSelector } from '@data/hooks';
import { selectSettings } from '@data/preferences/preferencesSlice';
import { ThemeProvider, useTheme } from '@ui/shared/theme';

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

/** Applies the theme that the player chose in Settings. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useAppSelector(state => selectSettings(state).theme);
  return (
    <ThemeProvider preference={preference}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}
