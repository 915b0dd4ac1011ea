import { analyzeRecording } from '@domain/analysis/analyzeRecording';
import { isInitiallyIndoor } from '@domain/indoor';
import { MAX_ELAPSED_SEC } from '@domain/recording/schema';
import { isSameSession, transferEdits, type SessionSpan } from '@domain/sameSession';
import type { MatchSource, Recording } from '@domain/types';

import type { SqlExecutor } from '../gateways/database';
import { readRecording } from '../recordings/recordingTable';
import { toStoredFigures, type EditableFields, type MatchRecord } from './matchRecord';
import { deleteMatchEverywhere, editMatch, getStoredMatch, type StoredMatch } from './matchTable';

export interface SessionCopy extends SessionSpan {
  id: string;
  source: MatchSource;
}

interface LoadedMatch {
  match: StoredMatch;
  recording: Recording;
}

/** The visible matches whose recording is of the same session as `recording`, longest first. */
export async function listSessionCopies(
  sql: SqlExecutor,
  recording: Recording,
): Promise<SessionCopy[]> {
  const startMs = Date.parse(recording.startedAt);
  const marginMs = MAX_ELAPSED_SEC * 1000;
  const candidates = await sql.execute<Omit<SessionCopy, 'startedAt'> & { startedAtMs: number }>(
    `SELECT id, source, recordings.started_at_ms AS startedAtMs, elapsed_sec AS elapsedSec
     FROM recordings CROSS JOIN visible_matches ON id = match_id
     WHERE recordings.started_at_ms BETWEEN ? AND ? ORDER BY elapsed_sec DESC, id`,
    [startMs - marginMs, startMs + marginMs],
  );
  return candidates
    .map(({ startedAtMs, ...copy }) => ({
      ...copy,
      startedAt: new Date(startedAtMs).toISOString(),
    }))
    .filter(copy => isSameSession(recording, copy));
}

async function loadMatch(sql: SqlExecutor, matchId: string): Promise<LoadedMatch> {
  return {
    match: await getStoredMatch(sql, matchId),
    recording: await readRecording(sql, matchId),
  };
}

function hasIndoorEdit({ indoor, figures }: MatchRecord): boolean {
  return indoor !== isInitiallyIndoor(figures);
}

/** The edits of `removed` that `kept` has no edit of its own for. Private wins. */
function getInheritedEdits(kept: LoadedMatch, removed: LoadedMatch): Partial<EditableFields> {
  const own = kept.match.record;
  const other = removed.match.record;
  const { trim, pitchAdjustment } = transferEdits(
    { trim: other.figures.trim, pitchAdjustment: other.pitchAdjustment },
    removed.recording,
    kept.recording,
  );
  const figures =
    own.figures.trim === null && trim !== null
      ? toStoredFigures(analyzeRecording(kept.recording, { gender: own.figures.gender, trim }))
      : own.figures;
  const indoorEdit = [own, other].find(hasIndoorEdit);
  return {
    title: own.title ?? other.title,
    visibility: other.visibility === 'private' ? 'private' : own.visibility,
    indoor: isInitiallyIndoor(figures) || (indoorEdit?.indoor ?? false),
    rotateSecondHalf: own.rotateSecondHalf && other.rotateSecondHalf,
    pitchAdjustment: own.pitchAdjustment ?? pitchAdjustment,
    figures,
  };
}

/** Moves the edits of one match to the other and deletes it. */
export async function replaceMatch(
  sql: SqlExecutor,
  removedId: string,
  keptId: string,
): Promise<void> {
  const removed = await loadMatch(sql, removedId);
  const kept = await loadMatch(sql, keptId);
  await editMatch(sql, kept.match, getInheritedEdits(kept, removed));
  await deleteMatchEverywhere(sql, removed.match, keptId);
}

/**
 * Merges a downloaded match with the copies of its session, and returns whether there were any.
 * A watch recording outranks an import, a longer import a shorter one, and then the lower id stays.
 * Every phone applies this order, so two phones cannot each delete the copy that the other keeps.
 */
export async function mergeDuplicates(sql: SqlExecutor, recording: Recording): Promise<boolean> {
  const copies = await listSessionCopies(sql, recording);
  const kept = copies.find(copy => copy.source === 'watch') ?? copies[0];
  const removedCopies = copies.filter(
    copy => copy !== kept && copy.source === 'import' && isSameSession(kept, copy),
  );
  for (const { id } of removedCopies) await replaceMatch(sql, id, kept.id);
  return removedCopies.length > 0;
}
