import type { StoredMatch as RemoteMatch } from '../api/generated';
import type { AppContext } from '../context';
import { hasErrorCode } from '../errors';
import type { SqlExecutor } from '../gateways/database';
import { invalidateMatches } from '../localApi';
import { pickFields, type EditableFields } from '../matches/matchRecord';
import { findStoredMatch } from '../matches/matchTable';
import { findRecordingBytes } from '../recordings/recordingTable';
import { applyRemoteDeletion, listPendingEdits, mergeRemoteMatch } from './applyRemoteChanges';
import type { BackupClient } from './backupClient';

interface MatchRequest {
  send(): Promise<RemoteMatch>;
  sentFields: Partial<EditableFields>;
}

/** The next request that the match needs: its upload, or the edits of its oldest base revision. */
async function findNextRequest(
  sql: SqlExecutor,
  client: BackupClient,
  matchId: string,
): Promise<MatchRequest | null> {
  const match = await findStoredMatch(sql, matchId);
  if (match === null) return null;
  if (match.revision === null) {
    const bytes = await findRecordingBytes(sql, matchId);
    return bytes && { send: () => client.uploadMatch(match.record, bytes), sentFields: {} };
  }
  const edits = await listPendingEdits(sql, matchId);
  if (edits.length === 0) return null;
  const { baseRevision } = edits[0];
  const fields = edits.filter(edit => edit.baseRevision === baseRevision).map(edit => edit.field);
  const sentFields = pickFields(match.record, fields);
  return { send: () => client.editMatch(matchId, { baseRevision, ...sentFields }), sentFields };
}

async function beginNextRequest(
  sql: SqlExecutor,
  client: BackupClient,
  matchId: string,
): Promise<MatchRequest | null> {
  const request = await findNextRequest(sql, client, matchId);
  if (request) {
    await sql.execute(
      `UPDATE matches SET sync_state = 'uploading', attempt_count = attempt_count + 1,
         is_from_archive = 0
       WHERE id = ?`,
      [matchId],
    );
  }
  return request;
}

async function handleFailure(
  { gateways: { database, device } }: AppContext,
  client: BackupClient,
  matchId: string,
  error: unknown,
): Promise<void> {
  if (hasErrorCode(error, 'match_deleted')) {
    await database.runTransaction(transaction =>
      applyRemoteDeletion(transaction, client.accountId, matchId, () => device.createUuid()),
    );
    return;
  }
  // A server that was restored from an older backup can lack the match. It is then uploaded again.
  await database.execute(
    `UPDATE matches SET sync_state = 'failed', revision = iif(?, NULL, revision) WHERE id = ?`,
    [Number(hasErrorCode(error, 'not_found')), matchId],
  );
  throw error;
}

/**
 * Sends one match until nothing of it is pending. No transaction is open during a request, so the
 * match is read again for the response: the player may have edited or deleted it meanwhile.
 */
export async function pushMatch(
  context: AppContext,
  client: BackupClient,
  matchId: string,
): Promise<void> {
  const { database } = context.gateways;
  for (;;) {
    const request = await database.runTransaction(sql => beginNextRequest(sql, client, matchId));
    if (request === null) return;
    invalidateMatches(context, [matchId]);
    try {
      const remote = await request.send();
      await database.runTransaction(async transaction => {
        const local = await findStoredMatch(transaction, matchId);
        if (local) await mergeRemoteMatch(transaction, local, remote, request.sentFields);
      });
    } catch (error) {
      return handleFailure(context, client, matchId, error);
    }
  }
}
