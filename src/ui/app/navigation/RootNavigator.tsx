import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '@data/hooks';
import { selectProfile, selectSettings } from '@data/preferences/preferencesSlice';
import {
  OnboardingPermissionsScreen,
  OnboardingProfileScreen,
  OnboardingWatchScreen,
  WatchSetupScreen,
} from '@ui/features/onboarding';
import { EditProfileScreen } from '@ui/features/profile';
import { AboutScreen, SettingsScreen } from '@ui/features/settings';
import type { RootStackParams } from '@ui/shared/navigation';

import { MainTabs } from './MainTabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParams>();

// A full-screen back swipe, the default from iOS 26, would take every horizontal drag on a chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const isOnboarded = useAppSelector(
    state => selectProfile(state) !== null && selectSettings(state).onboardingCompleted,
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="WatchSetup" component={WatchSetupScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="OnboardingProfile" component={OnboardingProfileScreen} />
            <Stack.Screen name="OnboardingPermissions" component={OnboardingPermissionsScreen} />
            <Stack.Screen name="OnboardingWatch" component={OnboardingWatchScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
