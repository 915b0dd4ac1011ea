import type { MatchSettings } from '@domain/types';

import { createNumberedRecording, readBackup, type TestPhone } from '../TestPhone';
import { recording, startSignedInPhone, startSyncedPhones, syncPhones } from './phones';

const { id } = recording;

/** `first` syncs its change while `second` makes its own offline. */
async function editConcurrently(
  initialSettings: Partial<MatchSettings>,
  changeFirst: (phone: TestPhone) => Promise<void>,
  changeSecond: (phone: TestPhone) => Promise<void>,
) {
  const { first, second, account } = await startSyncedPhones(initialSettings);
  second.setOffline(true);
  await changeFirst(first);
  await first.sync();
  await changeSecond(second);
  second.setOffline(false);
  await syncPhones(second, first);
  const matches = await first.listMatches();
  expect(await second.listMatches()).toEqual(matches);
  return { matches, backup: await readBackup(account) };
}

describe('two phones', () => {
  test('edits of different fields are both kept', async () => {
    const { matches } = await editConcurrently(
      {},
      phone => phone.updateMatch(id, { title: 'Derby' }),
      phone => phone.trimMatch(id, { startSec: 0, endSec: 120, breaks: [] }),
    );
    expect(matches).toMatchObject([{ title: 'Derby', durationSec: 120, syncState: 'synced' }]);
  });

  test('the last write of one field wins', async () => {
    const { matches } = await editConcurrently(
      {},
      phone => phone.updateMatch(id, { title: 'First' }),
      phone => phone.updateMatch(id, { title: 'Second' }),
    );
    expect(matches).toMatchObject([{ title: 'Second' }]);
  });

  test('private wins over a later write that has not seen it', async () => {
    const { matches } = await editConcurrently(
      {},
      async phone => {
        await phone.updateMatch(id, { visibility: 'team' });
        await phone.sync();
        await phone.updateMatch(id, { visibility: 'private' });
      },
      phone => phone.updateMatch(id, { visibility: 'team' }),
    );
    expect(matches).toMatchObject([{ visibility: 'private', syncState: 'synced' }]);
  });

  test('a player who has seen the change to private can share again', async () => {
    const { first, second } = await startSyncedPhones({ visibility: 'team' });
    await first.updateMatch(id, { visibility: 'private' });
    await syncPhones(first, second);
    await second.updateMatch(id, { visibility: 'team' });
    await syncPhones(second, first);
    expect((await first.getMatch(id)).visibility).toBe('team');
  });

  test('a deletion wins over a later offline edit', async () => {
    const { matches, backup } = await editConcurrently(
      {},
      phone => phone.deleteMatch(id),
      phone => phone.updateMatch(id, { title: 'Derby' }),
    );
    expect([matches, backup.matches]).toEqual([[], []]);
  });

  test('an offline deletion wins over an earlier edit', async () => {
    const { matches, backup } = await editConcurrently(
      {},
      phone => phone.updateMatch(id, { title: 'Derby' }),
      phone => phone.deleteMatch(id),
    );
    expect([matches, backup.matches]).toEqual([[], []]);
  });

  test('a deletion between the feed and the edit request wins', async () => {
    const { first, account } = await startSyncedPhones();
    const edit = first.network.holdRequest('PATCH /matches/*', 'beforeServer');
    await first.updateMatch(id, { title: 'Derby' });
    await edit.reached;
    await account.send('DELETE', `/matches/${id}`);
    edit.release();
    expect(await first.sync()).toBeNull();
    expect(await first.listMatchIds()).toEqual([]);
  });
});

describe('a change while a request is in flight', () => {
  test('an edit during the upload is sent afterwards', async () => {
    const { phone, account } = await startSignedInPhone();
    const upload = phone.network.holdRequest('POST /matches', 'afterServer');
    await phone.deliverRecordings(recording);
    await upload.reached;
    await phone.updateMatch(id, { visibility: 'team' });
    upload.release();
    await phone.sync();
    expect(await phone.getMatch(id)).toMatchObject({ visibility: 'team', syncState: 'synced' });
    expect((await readBackup(account)).matches).toMatchObject([{ visibility: 'team' }]);
  });

  test('a deletion during the upload is not undone by the response', async () => {
    const { phone, account } = await startSignedInPhone();
    const upload = phone.network.holdRequest('POST /matches', 'afterServer');
    await phone.deliverRecordings(recording);
    await upload.reached;
    await phone.deleteMatch(id);
    upload.release();
    await phone.sync();
    expect([await phone.listMatchIds(), (await readBackup(account)).matches]).toEqual([[], []]);
  });

  test("sharing again does not conflict with the phone's own change to private", async () => {
    const { first, account } = await startSyncedPhones({ visibility: 'team' });
    const edit = first.network.holdRequest('PATCH /matches/*', 'afterServer');
    await first.updateMatch(id, { visibility: 'private' });
    await edit.reached;
    await first.updateMatch(id, { visibility: 'team' });
    edit.release();
    await first.sync();
    expect((await readBackup(account)).matches).toMatchObject([{ visibility: 'team' }]);
  });

  test("another phone's change to private still wins when the response carries it", async () => {
    const { first, account } = await startSyncedPhones();
    const edit = first.network.holdRequest('PATCH /matches/*', 'beforeServer');
    await first.updateMatch(id, { title: 'Derby' });
    await edit.reached;
    await first.updateMatch(id, { visibility: 'team' });
    await account.send('PATCH', `/matches/${id}`, { baseRevision: 1, visibility: 'team' });
    await account.send('PATCH', `/matches/${id}`, { baseRevision: 2, visibility: 'private' });
    edit.release();
    await first.sync();
    expect(await first.getMatch(id)).toMatchObject({ title: 'Derby', visibility: 'private' });
  });
});

describe('an unsent change to private', () => {
  test('is reported until the server has it', async () => {
    const { first } = await startSyncedPhones({ visibility: 'team' });
    first.setOffline(true);
    await first.updateMatch(id, { visibility: 'private' });
    expect((await first.getDetail(id)).hasUnsentPrivateChange).toBe(true);
    first.setOffline(false);
    await first.sync();
    expect((await first.getDetail(id)).hasUnsentPrivateChange).toBe(false);
  });

  test('is not reported for a match that never left the phone', async () => {
    const { phone } = await startSignedInPhone();
    const unsent = createNumberedRecording(2);
    phone.setOffline(true);
    await phone.deliverRecordings(unsent);
    await phone.updateMatch(unsent.id, { visibility: 'team' });
    await phone.updateMatch(unsent.id, { visibility: 'private' });
    expect((await phone.getDetail(unsent.id)).hasUnsentPrivateChange).toBe(false);
  });
});
