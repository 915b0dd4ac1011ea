import type { MatchChanges, MatchEdit, StoredMatch } from '@data/api/generated';
import { matchRecordSchema } from '@data/api/responseSchemas';
import { isEqualValue } from '@data/matches/matchRecord';

import { validateInput } from './auth';
import { ApiError } from './router';
import type { BackedUpMatch, FakeServer } from './server';

const MAX_PAGE_SIZE = 500;

export function registerMatchRoutes(server: FakeServer): void {
  const { router } = server;

  function findMatch(accountId: string, matchId: string): BackedUpMatch | undefined {
    const backup = server.getBackup(accountId);
    if (backup.tombstones.has(matchId)) throw new ApiError(410, 'match_deleted');
    return backup.matches.get(matchId);
  }

  function getMatch(accountId: string, matchId: string): BackedUpMatch {
    const entry = findMatch(accountId, matchId);
    if (!entry) throw new ApiError(404, 'not_found');
    return entry;
  }

  /** Calls `applyChange` with the account's next revision, then announces it. */
  function commitChange(accountId: string, applyChange: (revision: number) => void): void {
    const revision = ++server.getBackup(accountId).revision;
    applyChange(revision);
    server.sendLiveMessage(accountId, { type: 'matchesChanged', revision });
    server.emitEvent('matchesChanged', accountId);
  }

  router.addRoute<FormData>('POST', '/matches', async ({ viewer, body }): Promise<StoredMatch> => {
    const upload = validateInput(matchRecordSchema, JSON.parse(String(body.get('match'))));
    const recordingBytes = await (body.get('recording') as Blob).arrayBuffer();
    const [firstByte, secondByte] = new Uint8Array(recordingBytes);
    if (firstByte !== 0x1f || secondByte !== 0x8b) throw new ApiError(422, 'invalid_recording');
    if (!findMatch(viewer.id, upload.id)) {
      commitChange(viewer.id, revision => {
        const entry = { match: { ...upload, revision }, recordingBytes, visibilityRevision: 0 };
        server.getBackup(viewer.id).matches.set(upload.id, entry);
      });
    }
    return getMatch(viewer.id, upload.id).match;
  });

  router.addRoute('GET', '/matches/changes', ({ viewer, query }): MatchChanges => {
    const since = Number(query.get('since') ?? 0);
    const limit = Number(query.get('limit') ?? MAX_PAGE_SIZE);
    const backup = server.getBackup(viewer.id);
    const changes = [
      ...[...backup.matches.values()].map(entry => entry.match),
      ...[...backup.tombstones].map(([id, revision]) => ({ id, revision })),
    ]
      .filter(change => change.revision > since)
      .sort((left, right) => left.revision - right.revision);
    const page = changes.slice(0, limit);
    const hasMore = changes.length > limit;
    return {
      matches: page.filter((change): change is StoredMatch => 'figures' in change),
      deletions: page.filter(change => !('figures' in change)),
      revision: hasMore ? page[limit - 1].revision : backup.revision,
      hasMore,
    };
  });

  router.addRoute<MatchEdit>(
    'PATCH',
    '/matches/:matchId',
    ({ viewer, params, body }): StoredMatch => {
      const entry = getMatch(viewer.id, params.matchId);
      const { baseRevision, ...changes } = body;
      if (entry.match.visibility === 'private' && entry.visibilityRevision > baseRevision) {
        delete changes.visibility;
      }
      const edited = { ...entry.match, ...changes };
      if (!isEqualValue(entry.match, edited)) {
        commitChange(viewer.id, revision => {
          if (edited.visibility !== entry.match.visibility) entry.visibilityRevision = revision;
          entry.match = { ...edited, revision };
        });
      }
      return entry.match;
    },
  );

  router.addRoute('DELETE', '/matches/:matchId', ({ viewer, params: { matchId } }) => {
    const { matches, tombstones } = server.getBackup(viewer.id);
    if (tombstones.has(matchId)) return;
    commitChange(viewer.id, revision => {
      matches.delete(matchId);
      tombstones.set(matchId, revision);
    });
  });

  router.addRoute('GET', '/matches/:matchId/recording', ({ viewer, params }) => {
    const { recordingBytes } = getMatch(viewer.id, params.matchId);
    return new Response(recordingBytes, { headers: { 'Content-Type': 'application/gzip' } });
  });
}
