import { useAppSelector } from '@data/hooks';
import type { LifetimeStats } from '@data/matches/lifetimeStats';
import { useGetLifetimeStatsQuery } from '@data/matches/matchesApi';
import { selectProfile, type ProfileFields } from '@data/preferences/preferencesSlice';

type ProfileModel = { profile: ProfileFields | null } & (
  | { state: 'loading' }
  | { state: 'failed'; error: unknown; retry: () => void }
  | { state: 'ready'; stats: LifetimeStats }
);

export function useProfileModel(): ProfileModel {
  const profile = useAppSelector(selectProfile);
  const { data, error, refetch } = useGetLifetimeStatsQuery();
  if (error) return { profile, state: 'failed', error, retry: refetch };
  return data ? { profile, state: 'ready', stats: data } : { profile, state: 'loading' };
}
