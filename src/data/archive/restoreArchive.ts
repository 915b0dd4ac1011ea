import { v5 as deriveUuid } from 'uuid';

import type { AppContext } from '../context';
import { EDITABLE_FIELDS, pickFields } from '../matches/matchRecord';
import { notifyMatchesChanged } from '../matches/notifyMatchesChanged';
import { commitRecording } from '../matches/storeRecording';
import { saveProfile, updateSettings } from '../preferences/preferences';
import { findLastAccount } from '../session/accountTable';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import type { Manifest, ManifestEntry } from './format';
import { readArchivedMatch, type Archive } from './readArchive';
import type { TaskOptions } from './task';

/** The number of matches with each outcome. */
export type RestoreCounts = Record<'restored' | 'duplicate' | 'damaged', number>;

async function restoreMatch(
  context: AppContext,
  archive: Archive,
  entry: ManifestEntry,
): Promise<keyof RestoreCounts> {
  const { database } = context.gateways;
  const rows = await database.execute('SELECT 1 FROM visible_matches WHERE id = ?', [entry.id]);
  if (rows.length > 0) return 'duplicate';
  const match = readArchivedMatch(archive, entry);
  if (match === null) return 'damaged';
  await yieldToEventLoop();

  const archivedFields = pickFields(match.record, EDITABLE_FIELDS);
  let id = entry.id;
  const account = await findLastAccount(database);
  if (account !== null && entry.ownerId !== null && entry.ownerId !== account.id) {
    // The id is derived, so that every restore for this account arrives at the same match.
    id = deriveUuid(entry.id, account.id);
    // The match was shared with the teams of the other account.
    archivedFields.visibility = 'private';
  }
  const { status } = await commitRecording(context, {
    recording: { ...match.recording, id },
    source: match.record.source,
    archivedFields,
  });
  return status === 'duplicate' ? 'duplicate' : 'restored';
}

/**
 * Each match commits separately, so a repeated call continues where an aborted or failed one ended.
 * A match that is already on the phone is left as it is.
 */
export async function restoreMatches(
  context: AppContext,
  archive: Archive,
  { signal, onProgress }: TaskOptions = {},
): Promise<RestoreCounts> {
  const counts: RestoreCounts = { restored: 0, duplicate: 0, damaged: 0 };
  const { matches } = archive.manifest;
  try {
    for (const [index, entry] of matches.entries()) {
      onProgress?.({ doneCount: index, totalCount: matches.length });
      await yieldToEventLoop();
      if (signal?.aborted) break;
      counts[await restoreMatch(context, archive, entry)] += 1;
    }
  } finally {
    notifyMatchesChanged(context);
  }
  return counts;
}

export async function restorePreferences(
  context: AppContext,
  { profile, settings }: Manifest,
): Promise<void> {
  if (profile) await saveProfile(context, profile);
  await updateSettings(context, settings);
}
