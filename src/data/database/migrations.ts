import { INITIAL_SCHEMA } from './migration001InitialSchema';

/** SQL statements, one per element. */
export type Migration = readonly string[];

/** Append only: a released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];

/** Every table of the current schema, in an order in which they can be emptied. */
export const TABLE_NAMES = [
  'matches',
  'match_totals',
  'recordings',
  'thumbnails',
  'pending_edits',
  'pending_downloads',
  'tombstones',
  'accounts',
] as const;
