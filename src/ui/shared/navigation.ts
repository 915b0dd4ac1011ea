import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Matches: undefined;
  Team: undefined;
  Rankings: undefined;
  Profile: undefined;
};

export type TeamSubTab = 'feed' | 'schedule' | 'members' | 'scoreboards';

export type RootStackParams = {
  OnboardingProfile: undefined;
  OnboardingPermissions: undefined;
  OnboardingWatch: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  WatchSetup: undefined;

  MatchDetail: { matchId: string };
  MatchBreakdown: { matchId: string };
  MatchSprints: { matchId: string };
  MetricGuide: { matchId: string };
  EditMatch: { matchId: string };
  Compare: { matchId: string; otherMatchId?: string };
  TrimMatch: { matchId: string };
  AdjustPitch: { matchId: string };
  InboxProblems: undefined;

  Import: undefined;
  Archive: undefined;
  ShareMatch: { matchId: string };
  ShareScoreboard: { teamId: string; scoreboardId: string };

  SignIn: undefined;
  DeleteAccount: undefined;

  CreateTeam: undefined;
  JoinTeam: undefined;
  TeamDetail: { teamId: string; subTab?: TeamSubTab };
  NewAnnouncement: { teamId: string };
  SessionForm: { teamId: string; sessionId?: string };
  SessionDetail: { teamId: string; sessionId: string };
  Scoreboard: { teamId: string; scoreboardId: string };

  EditProfile: undefined;
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

declare global {
  // React Navigation reads the route types for `useNavigation()` from this interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
