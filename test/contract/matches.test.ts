import type { MatchChanges, MatchEdit, StoredMatch } from '@data/api/generated';
import { encodeRecording } from '@data/recordings/codec';

import { createMatchRecord } from '../factories/matchRecord';
import { createRecording, createRecordingId } from '../factories/recording';
import { createContractBackend, signIn, type SignedInClient } from './harness';
import { uploadMatch } from './uploadMatch';

const backend = createContractBackend();
const recording = createRecording({ elapsedSec: 120 });
const matchUrl = `/matches/${recording.id}`;
let client: SignedInClient;

beforeEach(async () => {
  client = await signIn(backend);
});

function listChanges(since = 0, limit = 500) {
  return client.send<MatchChanges>('GET', `/matches/changes?since=${since}&limit=${limit}`);
}

function editMatch(edit: MatchEdit) {
  return client.send<StoredMatch>('PATCH', matchUrl, edit);
}

function downloadRecording(viewer = client) {
  return viewer.sendRequest({ url: `${matchUrl}/recording`, responseType: 'bytes' });
}

describe('upload', () => {
  test('the match comes back unchanged, with a revision', async () => {
    const overrides = { title: 'Cup <final> & 🏆 Müller' };
    expect(await uploadMatch(client, recording, overrides)).toEqual({
      ...createMatchRecord(recording, overrides),
      revision: 1,
    });
  });

  test('the recording comes back byte for byte', async () => {
    await uploadMatch(client, recording);
    expect(await downloadRecording()).toEqual(encodeRecording(recording));
  });

  test('a repeated upload returns the stored match and changes nothing', async () => {
    const stored = await uploadMatch(client, recording);
    expect(await uploadMatch(client, recording, { title: 'Second' })).toEqual(stored);
  });

  test('a recording that is not gzip is rejected', async () => {
    await expect(uploadMatch(client, recording, {}, new Uint8Array(64))).rejects.toMatchObject({
      status: 422,
      code: 'invalid_recording',
    });
  });
});

describe('edit', () => {
  test('omitted fields keep their values', async () => {
    const stored = await uploadMatch(client, recording, { title: 'Derby' });
    expect(await editMatch({ baseRevision: 1, indoor: true })).toEqual({
      ...stored,
      indoor: true,
      revision: 2,
    });
  });

  test('an edit that changes nothing keeps the revision', async () => {
    await uploadMatch(client, recording);
    expect((await editMatch({ baseRevision: 1, title: null })).revision).toBe(1);
  });

  test('the last write wins a conflict', async () => {
    await uploadMatch(client, recording);
    await editMatch({ baseRevision: 1, title: 'First' });
    expect((await editMatch({ baseRevision: 1, title: 'Second' })).title).toBe('Second');
  });

  test('private wins a visibility conflict', async () => {
    await uploadMatch(client, recording, { visibility: 'team' });
    await editMatch({ baseRevision: 1, visibility: 'private' });
    expect((await editMatch({ baseRevision: 1, visibility: 'team' })).visibility).toBe('private');
  });

  test('a change of another field is no visibility conflict', async () => {
    await uploadMatch(client, recording);
    await editMatch({ baseRevision: 1, title: 'Derby' });
    expect((await editMatch({ baseRevision: 1, visibility: 'team' })).visibility).toBe('team');
  });

  test('the upload itself is no conflict for base revision 0', async () => {
    await uploadMatch(client, recording);
    expect((await editMatch({ baseRevision: 0, visibility: 'team' })).visibility).toBe('team');
  });
});

describe('deletion', () => {
  const GONE = { status: 410, code: 'match_deleted' };

  test('a deleted match cannot be uploaded, edited or downloaded', async () => {
    await uploadMatch(client, recording);
    await client.send('DELETE', matchUrl);
    await expect(uploadMatch(client, recording)).rejects.toMatchObject(GONE);
    await expect(editMatch({ baseRevision: 1, title: 'Late' })).rejects.toMatchObject(GONE);
    await expect(downloadRecording()).rejects.toMatchObject(GONE);
  });

  test('a deletion that overtakes its upload still wins', async () => {
    await client.send('DELETE', matchUrl);
    await expect(uploadMatch(client, recording)).rejects.toMatchObject(GONE);
  });

  test('a repeated deletion leaves one tombstone with only id and revision', async () => {
    await uploadMatch(client, recording);
    await client.send('DELETE', matchUrl);
    await client.send('DELETE', matchUrl);
    expect(await listChanges()).toEqual({
      matches: [],
      deletions: [{ id: recording.id, revision: 2 }],
      revision: 2,
      hasMore: false,
    });
  });
});

describe('change feed', () => {
  test('pages follow the revision order and hold the current state', async () => {
    for (const index of [1, 2, 3]) {
      await uploadMatch(client, { ...recording, id: createRecordingId(index) });
    }
    await editMatch({ baseRevision: 1, title: 'Edited' });
    const firstPage = await listChanges(0, 2);
    const secondPage = await listChanges(firstPage.revision, 2);
    expect(firstPage).toMatchObject({ matches: [{ revision: 2 }, { revision: 3 }], hasMore: true });
    expect(secondPage).toMatchObject({
      matches: [{ id: recording.id, title: 'Edited' }],
      revision: 4,
      hasMore: false,
    });
  });

  test('an empty page keeps the cursor', async () => {
    await uploadMatch(client, recording);
    expect(await listChanges(1)).toEqual({
      matches: [],
      deletions: [],
      revision: 1,
      hasMore: false,
    });
  });
});

describe("another account's match id", () => {
  test('reveals nothing', async () => {
    await uploadMatch(client, recording);
    await expect(downloadRecording(await signIn(backend))).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  test('changes nothing', async () => {
    const stored = await uploadMatch(client, recording);
    const other = await signIn(backend);
    await uploadMatch(other, recording, { title: 'Other' });
    await other.send('PATCH', matchUrl, { baseRevision: 1, visibility: 'team' });
    await other.send('DELETE', matchUrl);
    expect((await listChanges()).matches).toEqual([stored]);
  });
});
