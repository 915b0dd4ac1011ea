import { buildThumbnail } from '@domain/report/thumbnail';
import type { Recording } from '@domain/types';

import type { AppContext } from '../context';
import type { SqlExecutor } from '../gateways/database';
import { invalidateMatches } from '../localApi';
import { findStoredMatch } from '../matches/matchTable';
import type { WorkerRun } from '../workers/worker';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { decodeRecording } from './codec';
import { findEffectivePitch, findRecordingBytes } from './recordingTable';

/** The SVG paths of the heat bands, coolest first. */
export type Thumbnail = string[];

/** Draws and stores the thumbnail. Pass `recording` when it is already decoded. */
export async function refreshThumbnail(
  sql: SqlExecutor,
  matchId: string,
  recording?: Recording,
): Promise<void> {
  const match = await findStoredMatch(sql, matchId);
  if (match === null) return;
  const { sport, rotateSecondHalf, figures } = match.record;
  const pitchAdjustment = await findEffectivePitch(sql, match.record);
  const bytes = recording ? null : await findRecordingBytes(sql, matchId);
  const source = bytes ? decodeRecording(bytes) : recording;
  const thumbnail =
    source &&
    buildThumbnail(source, { trim: figures.trim, sport, pitchAdjustment, rotateSecondHalf });
  await sql.execute('UPDATE thumbnails SET is_stale = 0, thumbnail = ? WHERE match_id = ?', [
    thumbnail ? JSON.stringify(thumbnail) : null,
    matchId,
  ]);
}

/** The task of the thumbnails worker. The newest matches come first. */
export async function refreshStaleThumbnails(context: AppContext, run: WorkerRun): Promise<void> {
  const { database } = context.gateways;
  const rows = await database.execute<{ id: string }>(
    `SELECT id FROM thumbnails CROSS JOIN visible_matches ON id = match_id
     WHERE is_stale ORDER BY started_at_ms DESC`,
  );
  for (const { id } of rows) {
    await yieldToEventLoop();
    if (run.signal.aborted || run.isSuperseded()) return;
    await database.runTransaction(transaction => refreshThumbnail(transaction, id));
    invalidateMatches(context);
  }
}
