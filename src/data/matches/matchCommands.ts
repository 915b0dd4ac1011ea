import { analyzeRecording, type AnalysisOptions } from '@domain/analysis/analyzeRecording';
import { isInitiallyIndoor } from '@domain/indoor';
import type { Gender, MatchSettings, Trim } from '@domain/types';

import type { AppContext } from '../context';
import { DataError, hasErrorCode } from '../errors';
import { loadRecording } from '../recordings/loadRecording';
import { yieldToEventLoop } from '../workers/yieldToEventLoop';
import { toStoredFigures } from './matchRecord';
import { deleteMatchEverywhere, editMatch, findStoredMatch, getStoredMatch } from './matchTable';
import { notifyMatchesChanged } from './notifyMatchesChanged';

export interface MatchUpdate {
  id: string;
  changes: Partial<MatchSettings>;
}

export interface TrimUpdate {
  id: string;
  /** Null restores the whole recording. */
  trim: Trim | null;
}

export interface RecalculationResult {
  recalculatedCount: number;
  /** Matches that keep their figures because their recording could not be read or downloaded. */
  skippedCount: number;
}

export async function updateMatch(
  context: AppContext,
  { id, changes }: MatchUpdate,
): Promise<void> {
  await context.gateways.database.runTransaction(async transaction =>
    editMatch(transaction, await getStoredMatch(transaction, id), changes),
  );
  notifyMatchesChanged(context, [id]);
}

/** Replaces the figures. An input that `options` omits keeps its stored value. */
async function recalculateMatch(
  context: AppContext,
  matchId: string,
  options: AnalysisOptions,
): Promise<void> {
  const recording = await loadRecording(context, matchId);
  await context.gateways.database.runTransaction(async transaction => {
    const match = await getStoredMatch(transaction, matchId);
    const { gender, trim } = match.record.figures;
    const figures = toStoredFigures(analyzeRecording(recording, { gender, trim, ...options }));
    // A trim can remove the last position, and removing that trim brings the positions back.
    const hasNoPositions = isInitiallyIndoor(figures);
    const indoor =
      hasNoPositions === isInitiallyIndoor(match.record.figures)
        ? match.record.indoor
        : hasNoPositions;
    await editMatch(transaction, match, { figures, indoor });
  });
}

export async function trimMatch(context: AppContext, { id, trim }: TrimUpdate): Promise<void> {
  await recalculateMatch(context, id, { trim });
  notifyMatchesChanged(context, [id]);
}

export async function deleteMatch(context: AppContext, matchId: string): Promise<void> {
  await context.gateways.database.runTransaction(async transaction => {
    const match = await findStoredMatch(transaction, matchId);
    if (match) await deleteMatchEverywhere(transaction, match);
  });
  notifyMatchesChanged(context);
}

export async function countOtherGenderMatches(
  { gateways }: AppContext,
  gender: Gender,
): Promise<number> {
  const [{ matchCount }] = await gateways.database.execute<{ matchCount: number }>(
    'SELECT count(*) AS matchCount FROM visible_matches WHERE gender <> ?',
    [gender],
  );
  return matchCount;
}

/** Each match commits separately, so a repeated call continues where an interrupted one ended. */
export async function recalculateMatches(
  context: AppContext,
  gender: Gender,
): Promise<RecalculationResult> {
  const rows = await context.gateways.database.execute<{ id: string }>(
    `SELECT id FROM visible_matches WHERE gender <> ?
     ORDER BY id IN (SELECT match_id FROM pending_downloads), started_at_ms DESC`,
    [gender],
  );
  let recalculatedCount = 0;
  try {
    for (const { id } of rows) {
      try {
        await recalculateMatch(context, id, { gender });
        recalculatedCount += 1;
      } catch (error) {
        // Matches that need a download come last, so the remaining ones would fail in the same way.
        if (hasErrorCode(error, 'network_error', 'request_timeout')) break;
        if (!(error instanceof DataError)) throw error;
      }
      await yieldToEventLoop();
    }
  } finally {
    notifyMatchesChanged(context);
  }
  return { recalculatedCount, skippedCount: rows.length - recalculatedCount };
}

/** Makes every private match visible to the player's teams. */
export async function shareAllMatches(context: AppContext): Promise<void> {
  await context.gateways.database.runTransaction(async transaction => {
    const rows = await transaction.execute<{ id: string }>(
      `SELECT id FROM visible_matches WHERE visibility = 'private'`,
    );
    for (const { id } of rows) {
      await editMatch(transaction, await getStoredMatch(transaction, id), { visibility: 'team' });
    }
  });
  notifyMatchesChanged(context);
}
