import { useUpdateMatchMutation } from '@data/matches/matchesApi';
import type { MatchSettings } from '@domain/types';
import { showToast } from '@ui/shared/components';
import { getErrorMessage } from '@ui/shared/errors';

/** Resolves with whether the changes were stored. */
export type MatchUpdater = (changes: Partial<MatchSettings>) => Promise<boolean>;

/** Stores settings of a match and tells the player when that fails. */
export function useMatchUpdate(id: string): { updateMatch: MatchUpdater; isUpdating: boolean } {
  const [mutate, { isLoading }] = useUpdateMatchMutation();
  return {
    isUpdating: isLoading,
    updateMatch: async changes => {
      const { error } = await mutate({ id, changes });
      if (error) showToast('error', getErrorMessage(error));
      return !error;
    },
  };
}
