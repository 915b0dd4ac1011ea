import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '@data/hooks';
import { selectProfile, selectSettings } from '@data/preferences/preferencesSlice';
import { DeleteAccountScreen, SignInScreen } from '@ui/features/auth';
import {
  AdjustPitchScreen,
  CompareScreen,
  EditMatchScreen,
  InboxProblemsScreen,
  MatchBreakdownScreen,
  MatchDetailScreen,
  MatchSprintsScreen,
  MetricGuideScreen,
  TrimMatchScreen,
} from '@ui/features/matches';
import {
  OnboardingPermissionsScreen,
  OnboardingProfileScreen,
  OnboardingWatchScreen,
  WatchSetupScreen,
} from '@ui/features/onboarding';
import { EditProfileScreen } from '@ui/features/profile';
import { AboutScreen, SettingsScreen } from '@ui/features/settings';
import {
  CreateTeamScreen,
  JoinTeamScreen,
  NewAnnouncementScreen,
  ScoreboardScreen,
  SessionDetailScreen,
  SessionFormScreen,
  TeamDetailScreen,
} from '@ui/features/teams';
import {
  ArchiveScreen,
  ImportScreen,
  ShareMatchScreen,
  ShareScoreboardScreen,
} from '@ui/features/transfer';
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
            <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
            <Stack.Screen name="MatchBreakdown" component={MatchBreakdownScreen} />
            <Stack.Screen name="MatchSprints" component={MatchSprintsScreen} />
            <Stack.Screen name="MetricGuide" component={MetricGuideScreen} />
            <Stack.Screen name="EditMatch" component={EditMatchScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="TrimMatch" component={TrimMatchScreen} />
            <Stack.Screen name="AdjustPitch" component={AdjustPitchScreen} />
            <Stack.Screen name="InboxProblems" component={InboxProblemsScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Archive" component={ArchiveScreen} />
            <Stack.Screen name="ShareMatch" component={ShareMatchScreen} />
            <Stack.Screen name="ShareScoreboard" component={ShareScoreboardScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
            <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
            <Stack.Screen name="TeamDetail" component={TeamDetailScreen} />
            <Stack.Screen name="NewAnnouncement" component={NewAnnouncementScreen} />
            <Stack.Screen name="SessionForm" component={SessionFormScreen} />
            <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
            <Stack.Screen name="Scoreboard" component={ScoreboardScreen} />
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
