import type { SqlExecutor } from '../gateways/database';
import { restoreMatchIds } from '../matches/matchIds';
import type { Session } from './sessionSlice';

export interface StoredAccount {
  id: string;
  email: string | null;
  sessionStatus: Session['status'];
  /** The change feed has been applied up to this revision. */
  feedRevision: number;
}

/** The account that signed in last. Its matches and the unclaimed ones are the visible ones. */
export async function findLastAccount(sql: SqlExecutor): Promise<StoredAccount | null> {
  const [account] = await sql.execute<StoredAccount>(
    `SELECT id, email, session_status AS sessionStatus, feed_revision AS feedRevision
     FROM last_account`,
  );
  return account ?? null;
}

export async function setSessionStatus(sql: SqlExecutor, status: Session['status']): Promise<void> {
  await sql.execute('UPDATE accounts SET session_status = ? WHERE session_status IS NOT NULL', [
    status,
  ]);
}

export async function setFeedRevision(
  sql: SqlExecutor,
  accountId: string,
  revision: number,
): Promise<void> {
  await sql.execute('UPDATE accounts SET feed_revision = ? WHERE id = ?', [revision, accountId]);
}

/** Makes the unclaimed matches private. None has reached a server, so no edit is queued. */
export async function unshareUnclaimedMatches(sql: SqlExecutor): Promise<void> {
  await sql.execute(
    `UPDATE matches SET settings = json_set(settings, '$.visibility', 'private')
     WHERE owner_id IS NULL AND visibility <> 'private'`,
  );
}

/** Makes the matches of a deleted account unclaimed, private and `local`. Queues no deletion. */
export async function releaseAccount(
  sql: SqlExecutor,
  accountId: string,
  createUuid: () => string,
): Promise<void> {
  await restoreMatchIds(sql, accountId, createUuid);
  await sql.execute(
    'DELETE FROM pending_edits WHERE match_id IN (SELECT id FROM matches WHERE owner_id = ?)',
    [accountId],
  );
  await sql.execute(
    `UPDATE matches SET owner_id = NULL, revision = NULL, sync_state = 'local', attempt_count = 0,
       settings = json_set(settings, '$.visibility', 'private')
     WHERE owner_id = ?`,
    [accountId],
  );
  await sql.execute(
    'UPDATE OR REPLACE tombstones SET owner_id = NULL, is_unsent = 0 WHERE owner_id = ?',
    [accountId],
  );
  await sql.execute('DELETE FROM match_totals WHERE owner_key = ?', [accountId]);
  await sql.execute('DELETE FROM accounts WHERE id = ?', [accountId]);
}

/** Records a sign-in and gives the account every unclaimed match. */
export async function activateAccount(
  sql: SqlExecutor,
  { id, email }: Pick<StoredAccount, 'id' | 'email'>,
  createUuid: () => string,
): Promise<void> {
  // An address belongs to one account for that account's life. Another id under the same address
  // is therefore an account that was deleted while this phone was signed out.
  const deletedAccounts = await sql.execute<{ id: string }>(
    'SELECT id FROM accounts WHERE email = ? AND id <> ?',
    [email, id],
  );
  for (const account of deletedAccounts) await releaseAccount(sql, account.id, createUuid);

  await sql.execute('UPDATE accounts SET session_status = NULL');
  await sql.execute(
    `INSERT INTO accounts (id, email, session_status) VALUES (?, ?, 'signedIn')
     ON CONFLICT (id) DO UPDATE SET email = excluded.email, session_status = 'signedIn'`,
    [id, email],
  );
  await restoreMatchIds(sql, id, createUuid);
  await sql.execute('UPDATE matches SET owner_id = ? WHERE owner_id IS NULL', [id]);
}
