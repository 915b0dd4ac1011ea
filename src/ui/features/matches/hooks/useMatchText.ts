import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export type MatchText = TFunction<['matches', 'common']>;

/** Translates this feature's keys, and shared keys with the prefix `common:`. */
export function useMatchText(): MatchText {
  return useTranslation(['matches', 'common']).t;
}
