import type { Recording } from '@domain/types';

import type { AppContext } from '../context';
import { DataError } from '../errors';
import { createBackupClient } from '../sync/backupClient';
import { downloadRecording } from '../sync/downloads';
import { decodeRecording } from './codec';
import { findRecordingBytes } from './recordingTable';

/** The encoded recording of a visible match. It is downloaded if a restore has not fetched it yet. */
export async function loadRecordingBytes(
  context: AppContext,
  matchId: string,
): Promise<Uint8Array> {
  const { database } = context.gateways;
  const rows = await database.execute('SELECT 1 FROM visible_matches WHERE id = ?', [matchId]);
  if (rows.length === 0) throw new DataError('match_missing', `No match has id ${matchId}`);
  const bytes = await findRecordingBytes(database, matchId);
  if (bytes) return bytes;
  const client = createBackupClient(context);
  if (client === null) {
    throw new DataError('recording_unavailable', `Match ${matchId} needs a session to download`);
  }
  return downloadRecording(context, client, matchId);
}

export async function loadRecording(context: AppContext, matchId: string): Promise<Recording> {
  // The bytes keep the id that they were recorded under, also when the match has a new one.
  return { ...decodeRecording(await loadRecordingBytes(context, matchId)), id: matchId };
}
