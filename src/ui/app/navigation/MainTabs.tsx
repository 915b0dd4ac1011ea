import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MatchesScreen } from '@ui/features/matches';
import { ProfileScreen } from '@ui/features/profile';
import { RankingsScreen } from '@ui/features/rankings';
import { TeamScreen, useTeamNotifications } from '@ui/features/teams';
import { useOpenedFiles } from '@ui/features/transfer';
import type { TabParams } from '@ui/shared/navigation';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  useOpenedFiles();
  useTeamNotifications();
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Team" component={TeamScreen} />
      <Tabs.Screen name="Rankings" component={RankingsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
