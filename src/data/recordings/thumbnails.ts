import { buildThumbnail } from '@domain/report/thumbnail';
import type { Recording } from '@domain/types';

import type { AppContext } from '../context';
import type { SqlExecutor } from '../gateways/database';
import { invalidateMatches } from '../localApi';
import { findStoredMatch } from '../matches/matchTable';
import type { WorkerRun } from '../workers/worker';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { findEffectivePitch, readRecording } from './recordingTable';

/** The SVG paths of the heat bands, coolest first. */
export type Thumbnail = string[];

/** Reads, draws and writes in one transaction, so that an edit cannot fall between them. */
function refreshThumbnail(
  { gateways }: AppContext,
  matchId: string,
  loadRecording: (sql: SqlExecutor) => Promise<Recording>,
): Promise<void> {
  return gateways.database.runTransaction(async transaction => {
    const match = await findStoredMatch(transaction, matchId);
    if (match === null) return;
    const { sport, rotateSecondHalf, figures } = match.record;
    const thumbnail = buildThumbnail(await loadRecording(transaction), {
      trim: figures.trim,
      sport,
      pitchAdjustment: await findEffectivePitch(transaction, match.record),
      rotateSecondHalf,
    });
    await transaction.execute(
      'UPDATE thumbnails SET is_stale = 0, thumbnail = ? WHERE match_id = ?',
      [thumbnail && JSON.stringify(thumbnail), matchId],
    );
  });
}

/** Draws the thumbnail of a recording that was just stored, before the list shows its row. */
export async function drawFirstThumbnail(
  context: AppContext,
  matchId: string,
  recording: Recording,
): Promise<void> {
  await refreshThumbnail(context, matchId, async () => recording).catch(() => {
    // The match is committed. Its thumbnail stays stale, and the thumbnails worker retries it.
  });
}

/** The task of the thumbnails worker. The newest matches come first. */
export async function refreshStaleThumbnails(context: AppContext, run: WorkerRun): Promise<void> {
  const rows = await context.gateways.database.execute<{ id: string }>(
    `SELECT id FROM thumbnails CROSS JOIN visible_matches ON id = match_id
     WHERE is_stale ORDER BY started_at_ms DESC`,
  );
  const errors: unknown[] = [];
  for (const { id } of rows) {
    await yieldToEventLoop();
    if (run.signal.aborted) return;
    await refreshThumbnail(context, id, sql => readRecording(sql, id)).then(
      () => invalidateMatches(context, [id]),
      error => errors.push(error),
    );
    if (run.isSuperseded()) break;
  }
  if (errors.length > 0) throw errors[0];
}
