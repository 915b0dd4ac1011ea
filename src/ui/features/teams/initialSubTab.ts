import type { Team } from '@data/api/generated';
import type { TeamSubTab } from '@ui/shared/navigation';

/** A team opens on its schedule while it has an upcoming session. */
export function getInitialSubTab(team: Team): TeamSubTab {
  return team.nextSession ? 'schedule' : 'feed';
}
