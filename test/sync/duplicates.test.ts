import { storeRecording } from '@data/matches/storeRecording';
import { loadRecording } from '@data/recordings/loadRecording';

import { createMatchRecord } from '../factories/matchRecord';
import { createRecordingId } from '../factories/recording';
import { respondWithError } from '../fakes/faultyBackend';
import { createNumberedRecording, readBackup, type TestPhone } from '../TestPhone';
import { recording, startPhone, startSignedInPhone, startSyncedPhones, syncPhones } from './phones';

const lowIdCopy = { ...recording, id: createRecordingId(0) };
const highIdCopy = { ...recording, id: createRecordingId(9) };

async function startTwoPhones() {
  const { phone: first, account } = await startSignedInPhone();
  const { phone: second } = await startSignedInPhone(account.email);
  return { first, second, account };
}

function restoreFromArchive(phone: TestPhone) {
  const archivedFields = createMatchRecord(recording, { title: 'Archived' });
  return storeRecording(phone.context, { recording, source: 'watch', archivedFields });
}

describe('one session on two phones', () => {
  test.each([
    ['lower', lowIdCopy, highIdCopy],
    ['higher', highIdCopy, lowIdCopy],
  ])('two imports become one match when the %s id syncs first', async (_name, early, late) => {
    const { first, second, account } = await startTwoPhones();
    second.setOffline(true);
    await first.importRecording(early);
    await first.updateMatch(early.id, { title: 'Derby' });
    await first.sync();
    await second.importRecording(late);
    await second.trimMatch(late.id, { startSec: 60, endSec: 300, breaks: [] });
    second.setOffline(false);
    await syncPhones(second, first);
    const merged = [{ id: lowIdCopy.id, title: 'Derby', durationSec: 240, syncState: 'synced' }];
    expect(await first.listMatches()).toMatchObject(merged);
    expect(await second.listMatches()).toMatchObject(merged);
    expect((await readBackup(account)).matches).toHaveLength(1);
  });

  test('an import that spans two shorter ones is the copy that stays', async () => {
    const { first, second } = await startTwoPhones();
    const secondHalfStart = new Date(Date.parse(recording.startedAt) + 300_000).toISOString();
    second.setOffline(true);
    await first.importRecording(lowIdCopy);
    await first.importRecording({ ...recording, startedAt: secondHalfStart });
    await first.sync();
    await second.importRecording(
      createNumberedRecording(1, { id: highIdCopy.id, elapsedSec: 600 }),
    );
    second.setOffline(false);
    await syncPhones(second, first);
    expect(await first.listMatches()).toMatchObject([{ id: highIdCopy.id, durationSec: 600 }]);
  });

  test('two phones that merge at the same time keep the same copy', async () => {
    const { first, second, account } = await startTwoPhones();
    const uploads = [first, second].map(({ network }) =>
      network.holdRequest('POST /matches', 'beforeServer'),
    );
    await first.importRecording(lowIdCopy);
    await second.importRecording(highIdCopy);
    await Promise.all(uploads.map(upload => upload.reached));
    uploads.forEach(upload => upload.release());
    await Promise.all([first.sync(), second.sync()]);
    await syncPhones(first, second);
    expect(await first.listMatchIds()).toEqual([lowIdCopy.id]);
    expect(await second.listMatchIds()).toEqual([lowIdCopy.id]);
    expect((await readBackup(account)).matches).toMatchObject([{ id: lowIdCopy.id }]);
  });

  test("the watch's recording outranks an import on another phone, and private wins", async () => {
    const { first, second } = await startTwoPhones();
    second.setOffline(true);
    await first.deliverRecordings(recording);
    await first.updateMatch(recording.id, { visibility: 'team' });
    await first.sync();
    await second.importRecording(lowIdCopy);
    second.setOffline(false);
    await syncPhones(second, first);
    const merged = [{ id: recording.id, source: 'watch', visibility: 'private' }];
    expect(await first.listMatches()).toMatchObject(merged);
    expect(await second.listMatches()).toMatchObject(merged);
  });

  test('a replaced import stays in the backup until its replacement is there', async () => {
    const { phone, account } = await startSignedInPhone();
    await phone.importRecording(lowIdCopy);
    await phone.sync();
    phone.network.setFault('POST /matches', respondWithError(500, 'internal_error'));
    await phone.deliverRecordings(recording);
    await phone.sync();
    expect((await readBackup(account)).matches).toMatchObject([{ id: lowIdCopy.id }]);
    phone.network.clearFaults();
    await phone.sync();
    expect((await readBackup(account)).matches).toMatchObject([{ id: recording.id }]);
  });
});

describe('a match restored from an archive', () => {
  test('gets a new id when the account had deleted its id', async () => {
    const { first, account } = await startSyncedPhones();
    await first.deleteMatch(recording.id);
    await first.sync();
    const phone = await startPhone();
    await restoreFromArchive(phone);
    await phone.signIn(account.email);
    const [match] = await phone.listMatches();
    expect(match).toMatchObject({ title: 'Archived', syncState: 'synced' });
    expect(match.id).not.toBe(recording.id);
    expect(await loadRecording(phone.context, match.id)).toEqual({ ...recording, id: match.id });
    expect((await readBackup(account)).matches).toMatchObject([{ id: match.id }]);
  });

  test('is one match with its copy in the backup', async () => {
    const { account } = await startSyncedPhones({ title: 'Backed up' });
    const phone = await startPhone();
    await restoreFromArchive(phone);
    await phone.signIn(account.email);
    expect(await phone.listMatches()).toMatchObject([{ id: recording.id, title: 'Backed up' }]);
  });

  test('can be deleted from another phone once it is uploaded', async () => {
    const { first, second } = await startTwoPhones();
    await restoreFromArchive(first);
    await syncPhones(first, second);
    await second.deleteMatch(recording.id);
    await syncPhones(second, first);
    expect(await first.listMatchIds()).toEqual([]);
  });

  test('gets a new id when another account on the phone holds its id', async () => {
    const { first } = await startSyncedPhones();
    await first.signOut();
    await first.signIn();
    const { status, matchId } = await restoreFromArchive(first);
    expect(status).toBe('stored');
    expect(matchId).not.toBe(recording.id);
  });
});
