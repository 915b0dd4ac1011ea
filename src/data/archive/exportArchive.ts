import { format } from 'date-fns';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import { concatenateChunks } from '../compression';
import type { AppContext } from '../context';
import { DataError, hasErrorCode, isTransientError, toAppError, type AppError } from '../errors';
import type { OutputFile } from '../gateways/files';
import { findStoredMatch } from '../matches/matchTable';
import { selectProfile, selectSettings } from '../preferences/preferencesSlice';
import { loadRecordingBytes } from '../recordings/loadRecording';
import { findRecordingBytes } from '../recordings/recordingTable';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { ArchiveError } from './ArchiveError';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  calculateChecksum,
  getMatchPath,
  getRecordingPath,
  MANIFEST_PATH,
  MAX_ARCHIVE_MATCH_COUNT,
  type Manifest,
  type ManifestEntry,
} from './format';
import { throwIfAborted, type TaskOptions } from './task';
import { checkArchiveSize } from './zip';

export interface MissingRecordings {
  missingCount: number;
  /** The last download's failure. */
  error: AppError;
}

async function listMatchIds(
  { gateways }: AppContext,
  table: 'recordings' | 'pending_downloads',
): Promise<string[]> {
  const rows = await gateways.database.execute<{ id: string }>(
    `SELECT id FROM visible_matches WHERE id IN (SELECT match_id FROM ${table})
     ORDER BY started_at_ms, id`,
  );
  return rows.map(row => row.id);
}

/** Downloads the recordings that are only in the backup. Resolves with null if none is left. */
export async function downloadMissingRecordings(
  context: AppContext,
  { signal, onProgress }: TaskOptions = {},
): Promise<MissingRecordings | null> {
  const matchIds = await listMatchIds(context, 'pending_downloads');
  let error: AppError | null = null;
  for (const [index, matchId] of matchIds.entries()) {
    throwIfAborted(signal);
    onProgress?.({ doneCount: index, totalCount: matchIds.length });
    try {
      await loadRecordingBytes(context, matchId);
    } catch (cause) {
      if (!(cause instanceof DataError)) throw cause;
      if (hasErrorCode(cause, 'match_missing')) continue;
      error = toAppError(cause);
      // The remaining downloads would fail in the same way.
      if (isTransientError(error)) break;
    }
  }
  const missingCount = (await listMatchIds(context, 'pending_downloads')).length;
  if (missingCount === 0) return null;
  // Without an error, these are matches that the change feed has added meanwhile.
  return error
    ? { missingCount, error }
    : downloadMissingRecordings(context, { signal, onProgress });
}

function createManifest(
  { gateways, getState }: AppContext,
  matches: ManifestEntry[],
  omittedCount: number,
): Manifest {
  const profile = selectProfile(getState());
  const { onboardingCompleted, ...settings } = selectSettings(getState());
  return {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt: new Date(gateways.clock.now()).toISOString(),
    profile: profile && { displayName: profile.displayName, gender: profile.gender },
    settings,
    matches,
    omittedCount,
  };
}

/** Yields one chunk for each match, so that only one recording is in memory at a time. */
async function* streamArchive(
  context: AppContext,
  { signal, onProgress }: TaskOptions,
): AsyncGenerator<Uint8Array> {
  const { database } = context.gateways;
  const omittedCount = (await listMatchIds(context, 'pending_downloads')).length;
  const matchIds = await listMatchIds(context, 'recordings');
  if (matchIds.length > MAX_ARCHIVE_MATCH_COUNT) {
    throw new ArchiveError(
      'tooLarge',
      `${matchIds.length} matches exceed ${MAX_ARCHIVE_MATCH_COUNT}`,
    );
  }

  const pendingChunks: Uint8Array[] = [];
  let totalBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  // Entries are not deflated, because the recordings are compressed already.
  function addEntry(path: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }
  function takeOutput(): Uint8Array {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    totalBytes += bytes.length;
    // An archive that a restore would refuse must not be handed to the player.
    checkArchiveSize(totalBytes);
    return bytes;
  }

  const entries: ManifestEntry[] = [];
  for (const [index, id] of matchIds.entries()) {
    onProgress?.({ doneCount: index, totalCount: matchIds.length });
    await yieldToEventLoop();
    throwIfAborted(signal);
    const match = await findStoredMatch(database, id);
    const recordingBytes = await findRecordingBytes(database, id);
    // Sync can apply a deletion while the export runs.
    if (match === null || recordingBytes === null) continue;
    const matchBytes = strToU8(JSON.stringify(match.record));
    addEntry(getMatchPath(id), matchBytes);
    addEntry(getRecordingPath(id), recordingBytes);
    entries.push({
      id,
      ownerId: match.ownerId,
      checksum: calculateChecksum(matchBytes, recordingBytes),
    });
    yield takeOutput();
  }
  onProgress?.({ doneCount: matchIds.length, totalCount: matchIds.length });
  addEntry(MANIFEST_PATH, strToU8(JSON.stringify(createManifest(context, entries, omittedCount))));
  zip.end();
  yield takeOutput();
}

/** Holds each visible match whose recording is on the phone. Call `downloadMissingRecordings` first. */
export function createArchiveFile(context: AppContext, options: TaskOptions = {}): OutputFile {
  return {
    name: `mezzala-${format(context.gateways.clock.now(), 'yyyy-MM-dd')}.zip`,
    mimeType: 'application/zip',
    chunks: streamArchive(context, options),
  };
}
