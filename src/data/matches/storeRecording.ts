import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { isInitiallyIndoor } from '@domain/indoor';
import type { MatchSource, Recording, Visibility } from '@domain/types';

import type { AppContext } from '../context';
import type { SqlExecutor } from '../gateways/database';
import { selectSettings } from '../preferences/preferencesSlice';
import { encodeRecording } from '../recordings/codec';
import { insertRecording } from '../recordings/recordingTable';
import { drawFirstThumbnail } from '../recordings/thumbnails';
import { findLastAccount } from '../session/accountTable';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { listSessionCopies, replaceMatch, type SessionCopy } from './duplicates';
import { toStoredFigures, type EditableFields } from './matchRecord';
import { findStoredMatch, insertMatch } from './matchTable';
import { notifyMatchesChanged } from './notifyMatchesChanged';

export interface RecordingInput {
  /** A result of `parseRecording`. */
  recording: Recording;
  source: MatchSource;
  /** The settings and figures from an archive. They are stored as given, without a calculation. */
  archivedFields?: EditableFields;
}

export interface StoreResult {
  /**
   * `stored`: a new match. `replaced`: a new match in place of an imported copy of its session.
   * `duplicate`: the session is already stored as `matchId`. `deleted`: the player has deleted it.
   */
  status: 'stored' | 'replaced' | 'duplicate' | 'deleted';
  matchId: string;
}

type IdState = 'free' | 'visible' | 'hidden' | 'deleted';

async function getIdState(sql: SqlExecutor, matchId: string): Promise<IdState> {
  const [{ state }] = await sql.execute<{ state: IdState }>(
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM visible_matches WHERE id = ?) THEN 'visible'
       WHEN EXISTS (SELECT 1 FROM matches WHERE id = ?) THEN 'hidden'
       WHEN EXISTS (SELECT 1 FROM tombstones WHERE match_id = ?) THEN 'deleted'
       ELSE 'free'
     END AS state`,
    [matchId, matchId, matchId],
  );
  return state;
}

/** The stored match that makes `input` redundant. */
function findDuplicate(
  { recording, source, archivedFields }: RecordingInput,
  copies: SessionCopy[],
): SessionCopy | undefined {
  if (source === 'import') return copies[0];
  // A delivery is identified by its id. In an archive, an earlier restore may have replaced the id.
  if (!archivedFields) return undefined;
  const startedAtMs = Date.parse(recording.startedAt);
  return copies.find(
    copy =>
      copy.source === 'watch' &&
      Date.parse(copy.startedAt) === startedAtMs &&
      copy.elapsedSec === recording.elapsedSec,
  );
}

/** A match that replaces an import starts from that import's sport, visibility and gender. */
async function createFields(
  sql: SqlExecutor,
  recording: Recording,
  defaultVisibility: Visibility,
  importedId: string | undefined,
): Promise<EditableFields> {
  const imported = importedId ? (await findStoredMatch(sql, importedId))?.record : undefined;
  const figures = toStoredFigures(
    analyzeRecording(recording, { gender: imported?.figures.gender }),
  );
  return {
    sport: imported?.sport ?? recording.sport,
    title: null,
    indoor: isInitiallyIndoor(figures),
    visibility: imported?.visibility ?? defaultVisibility,
    rotateSecondHalf: true,
    pitchAdjustment: null,
    figures,
  };
}

async function storeInTransaction(
  { gateways, getState }: AppContext,
  sql: SqlExecutor,
  input: RecordingInput,
): Promise<StoreResult> {
  const { recording, source, archivedFields } = input;
  const idState = await getIdState(sql, recording.id);
  const isDelivery = source === 'watch' && !archivedFields;
  if (idState === 'visible' || (isDelivery && idState !== 'free')) {
    return { status: idState === 'deleted' ? 'deleted' : 'duplicate', matchId: recording.id };
  }
  const copies = await listSessionCopies(sql, recording);
  const duplicate = findDuplicate(input, copies);
  if (duplicate) return { status: 'duplicate', matchId: duplicate.id };

  // The player asked for this import or restore, so a tombstone or a hidden match must not remove it.
  const id = idState === 'free' ? recording.id : gateways.device.createUuid();
  const importedIds = copies.filter(copy => copy.source === 'import').map(copy => copy.id);
  const { defaultVisibility } = selectSettings(getState());
  const record = {
    ...(archivedFields ?? (await createFields(sql, recording, defaultVisibility, importedIds[0]))),
    id,
    source,
    utcOffsetMin: recording.utcOffsetMin,
    locationGranted: recording.locationGranted,
    healthGranted: recording.healthGranted,
  };
  const account = await findLastAccount(sql);
  await insertMatch(sql, {
    record,
    ownerId: account?.sessionStatus === 'signedIn' ? account.id : null,
    revision: null,
    isFromArchive: archivedFields !== undefined,
  });
  await insertRecording(sql, record, recording, encodeRecording({ ...recording, id }));
  for (const importedId of importedIds) await replaceMatch(sql, importedId, id);
  return { status: importedIds.length > 0 ? 'replaced' : 'stored', matchId: id };
}

function isNewMatch({ status }: StoreResult): boolean {
  return status === 'stored' || status === 'replaced';
}

/**
 * Stores a recording as a match, in one transaction. One session gives one match, and a second
 * delivery never restores a deleted one. The caller must call `notifyMatchesChanged`: once for a
 * whole batch, because each call renders the match list again.
 */
export async function commitRecording(
  context: AppContext,
  input: RecordingInput,
): Promise<StoreResult> {
  const result = await context.gateways.database.runTransaction(transaction =>
    storeInTransaction(context, transaction, input),
  );
  if (isNewMatch(result)) {
    await yieldToEventLoop();
    await drawFirstThumbnail(context, result.matchId, input.recording);
  }
  return result;
}

/** `commitRecording` for a single recording, which the screens and the backup receive at once. */
export async function storeRecording(
  context: AppContext,
  input: RecordingInput,
): Promise<StoreResult> {
  const result = await commitRecording(context, input);
  if (isNewMatch(result)) notifyMatchesChanged(context);
  return result;
}
