import type { FakeServer } from '../server';
import { registerFeedRoutes } from './feed';
import { registerLiveRoutes } from './live';
import { registerRankingRoutes } from './rankings';
import { registerScheduleRoutes } from './schedule';
import { registerScoreboardRoutes } from './scoreboards';
import { TeamState } from './state';
import { registerMembershipRoutes } from './teams';

/** The fake sends no team mail, and has no limits per day, per client address or on teams. */
export function registerTeamRoutes(server: FakeServer): void {
  const state = new TeamState(server);
  registerMembershipRoutes(state);
  registerFeedRoutes(state);
  registerLiveRoutes(state);
  registerScheduleRoutes(state);
  registerScoreboardRoutes(state);
  registerRankingRoutes(state);
}
