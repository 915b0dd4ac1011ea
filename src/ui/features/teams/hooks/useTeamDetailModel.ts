import { useEffect } from 'react';

import type { FeedPage, Member, ScoreboardPage, Team } from '@data/api/generated';
import { useAppSelector } from '@data/hooks';
import { selectSettings } from '@data/preferences/preferencesSlice';
import {
  useFeed,
  useMembers,
  useScoreboards,
  useSessions,
  useTeam,
  type PagedResource,
} from '@data/teams/queries';
import type { Resource, UnavailableResource } from '@data/teams/resources';
import { teamsApi } from '@data/teams/teamsApi';
import type { TeamSubTab } from '@ui/shared/navigation';

export interface TeamDetail {
  status: 'ready';
  team: Team;
  feed: PagedResource<FeedPage>;
  members: Resource<Member[]>;
  scoreboards: PagedResource<ScoreboardPage>;
  /** The team and the list of the current sub-tab. */
  visibleResources: Resource<unknown>[];
  isOffline: boolean;
  isLastAdmin: boolean;
  shouldAskToShare: boolean;
}

/** Loads every sub-tab and the next session at once, so that each is available offline. */
export function useTeamDetailModel(
  teamId: string,
  subTab: TeamSubTab,
): TeamDetail | UnavailableResource {
  const team = useTeam(teamId);
  const lists = {
    feed: useFeed(teamId),
    schedule: useSessions({ teamId, period: 'upcoming' }),
    members: useMembers(teamId),
    scoreboards: useScoreboards(teamId),
  };
  const { sharingPromptAnswered } = useAppSelector(selectSettings);
  const prefetchSession = teamsApi.usePrefetch('getSession');
  const nextSessionId = team.status === 'ready' ? team.data.nextSession?.id : undefined;
  useEffect(() => {
    if (nextSessionId) void prefetchSession({ sessionId: nextSessionId });
  }, [nextSessionId, prefetchSession]);
  if (team.status !== 'ready') return team;

  const { feed, members, scoreboards } = lists;
  const visibleResources = [team, lists[subTab]];
  const adminCount =
    members.status === 'ready' ? members.data.filter(({ role }) => role === 'admin').length : null;
  return {
    status: 'ready',
    team: team.data,
    feed,
    members,
    scoreboards,
    visibleResources,
    isOffline: visibleResources.some(resource => resource.status === 'ready' && resource.isOffline),
    isLastAdmin: team.data.role === 'admin' && team.data.memberCount > 1 && adminCount === 1,
    shouldAskToShare: !sharingPromptAnswered,
  };
}
