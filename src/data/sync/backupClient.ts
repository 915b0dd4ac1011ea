import type {
  Account,
  AccountProfile,
  MatchChanges,
  MatchEdit,
  MatchUpload,
  StoredMatch,
} from '../api/generated';
import type { HttpRequest } from '../api/http';
import { encodeUploadBody } from '../api/multipart';
import {
  accountSchema,
  matchChangesSchema,
  parseResponse,
  storedMatchSchema,
} from '../api/responseSchemas';
import { sendSessionRequest } from '../api/sendSessionRequest';
import type { AppContext } from '../context';
import { DataError } from '../errors';
import { selectAccountId, selectToken } from '../session/sessionSlice';

const FEED_PAGE_SIZE = 500;

/**
 * The backup requests of one session. The generated endpoints read the token that is current when
 * they run, so after a change of account they could send one account's match to another.
 */
export interface BackupClient {
  readonly accountId: string;
  getAccount(): Promise<Account>;
  updateProfile(profile: AccountProfile): Promise<void>;
  listChanges(since: number): Promise<MatchChanges>;
  uploadMatch(match: MatchUpload, recordingBytes: Uint8Array): Promise<StoredMatch>;
  editMatch(matchId: string, edit: MatchEdit): Promise<StoredMatch>;
  deleteMatch(matchId: string): Promise<void>;
  downloadRecording(matchId: string): Promise<Uint8Array>;
}

/** Returns null unless signed in. Requests reject with `signed_out` once the session has ended. */
export function createBackupClient(context: AppContext, signal?: AbortSignal): BackupClient | null {
  const token = selectToken(context.getState());
  const accountId = selectAccountId(context.getState());
  if (token === null || accountId === null) return null;

  async function send(request: HttpRequest): Promise<unknown> {
    if (selectToken(context.getState()) !== token) {
      throw new DataError('signed_out', `The session of account ${accountId} has ended`);
    }
    return sendSessionRequest(context, request, { token, signal });
  }

  return {
    accountId,
    async getAccount() {
      return parseResponse(accountSchema, await send({ url: '/me' }));
    },
    async updateProfile(profile) {
      await send({ method: 'PUT', url: '/me', body: profile });
    },
    async listChanges(since) {
      const params = { since, limit: FEED_PAGE_SIZE };
      return parseResponse(matchChangesSchema, await send({ url: '/matches/changes', params }));
    },
    async uploadMatch(match, recordingBytes) {
      const boundary = context.gateways.device.createUuid();
      const binaryBody = encodeUploadBody(match, recordingBytes, boundary);
      const body = await send({ method: 'POST', url: '/matches', binaryBody });
      return parseResponse(storedMatchSchema, body);
    },
    async editMatch(matchId, edit) {
      const body = await send({ method: 'PATCH', url: `/matches/${matchId}`, body: edit });
      return parseResponse(storedMatchSchema, body);
    },
    async deleteMatch(matchId) {
      await send({ method: 'DELETE', url: `/matches/${matchId}` });
    },
    async downloadRecording(matchId) {
      const url = `/matches/${matchId}/recording`;
      return (await send({ url, responseType: 'bytes' })) as Uint8Array;
    },
  };
}
