/**
 * The server scopes match ids to their owner, so two accounts on one phone can hold the same id.
 * The hidden account's match is then kept under `<owner id>/<match id>` until that account returns.
 */
import type { SqlExecutor } from '../gateways/database';

/** A trigger moves the match's other rows. */
export async function changeMatchId(
  sql: SqlExecutor,
  matchId: string,
  newMatchId: string,
): Promise<void> {
  await sql.execute('UPDATE matches SET id = ? WHERE id = ?', [newMatchId, matchId]);
}

/** Frees `matchId` for `accountId` if a match of another account holds it. */
export async function freeMatchId(
  sql: SqlExecutor,
  matchId: string,
  accountId: string,
): Promise<void> {
  await sql.execute(
    `UPDATE matches SET id = owner_id || '/' || id WHERE id = ? AND owner_id <> ?`,
    [matchId, accountId],
  );
}

/** Undoes `freeMatchId` for the matches of `accountId`. */
export async function restoreMatchIds(
  sql: SqlExecutor,
  accountId: string,
  createUuid: () => string,
): Promise<void> {
  const prefix = `${accountId}/`;
  const rows = await sql.execute<{ id: string }>('SELECT id FROM matches WHERE id GLOB ?', [
    `${prefix}*`,
  ]);
  for (const { id } of rows) {
    const matchId = id.slice(prefix.length);
    await freeMatchId(sql, matchId, accountId);
    // Only an unclaimed match can still hold the id, and no server knows that match.
    await changeMatchId(sql, matchId, createUuid());
    await changeMatchId(sql, id, matchId);
  }
}
