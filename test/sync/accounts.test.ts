import { updateSettings } from '@data/preferences/preferences';
import { loadRecording } from '@data/recordings/loadRecording';
import { signOut } from '@data/session/session';
import { getBackupSummary } from '@data/sync/backupSummary';

import { signIn } from '../contract/harness';
import { uploadMatch } from '../contract/uploadMatch';
import { createNumberedRecording, readBackup } from '../TestPhone';
import { backend, recording, startPhone, startSignedInPhone, startSyncedPhones } from './phones';

const laterRecording = createNumberedRecording(2);

describe('session', () => {
  test('it survives a restart, with the token only in the keychain', async () => {
    const { phone, account } = await startSignedInPhone();
    await phone.restartApp();
    expect(phone.state.session.session).toMatchObject({ status: 'signedIn', email: account.email });
    expect(await phone.gateways.tokenStorage.getToken()).toBe(account.token);
    expect([...phone.gateways.keyValueStorage.items.values()].join()).not.toContain(account.token);
    expect(Buffer.from(await phone.gateways.database.exportBytes()).includes(account.token)).toBe(
      false,
    );
  });

  test('sign-out revokes the token and keeps the matches listed', async () => {
    const { first, account } = await startSyncedPhones();
    await first.signOut();
    await expect(account.send('GET', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await first.gateways.tokenStorage.getToken()).toBeNull();
    expect(await first.listMatchIds()).toEqual([recording.id]);
  });

  test('an offline sign-out revokes the token later, also after a restart', async () => {
    const { phone, account } = await startSignedInPhone();
    phone.setOffline(true);
    await signOut(phone.context);
    await phone.restartApp();
    expect(phone.state.session.session).toEqual({ status: 'signedOut' });
    phone.setOffline(false);
    await phone.sync();
    await expect(account.send('GET', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('a token that the keychain kept through a reinstallation signs nobody in', async () => {
    const account = await signIn(backend);
    const phone = await startPhone();
    await phone.gateways.tokenStorage.setToken(account.token);
    await phone.restartApp();
    await phone.sync();
    expect(phone.state.session.session).toEqual({ status: 'signedOut' });
    expect(await phone.gateways.tokenStorage.getToken()).toBeNull();
  });

  test('a keychain that is locked at launch does not end the session', async () => {
    const { phone } = await startSignedInPhone();
    const getToken = jest.spyOn(phone.gateways.tokenStorage, 'getToken');
    getToken.mockRejectedValue(new Error('User interaction is not allowed'));
    await phone.restartApp();
    await phone.sync();
    getToken.mockRestore();
    await phone.sync();
    expect(phone.state.session.session.status).toBe('signedIn');
  });

  test('a revoked token keeps the data and the pending changes for the next sign-in', async () => {
    const { first, account } = await startSyncedPhones();
    await account.send('POST', '/auth/sign-out');
    await first.updateMatch(recording.id, { title: 'Derby' });
    await first.deliverRecordings(laterRecording);
    await first.sync();
    await first.restartApp();
    expect(first.state.session.session).toMatchObject({ status: 'expired', email: account.email });
    expect(await first.listMatchIds()).toEqual([laterRecording.id, recording.id]);

    const { matches } = await readBackup(await first.signIn(account.email));
    expect(matches).toMatchObject([{ title: 'Derby' }, { id: laterRecording.id }]);
  });
});

describe('a different account on the phone', () => {
  test("it neither sees nor receives the first account's matches", async () => {
    const { first } = await startSyncedPhones();
    first.setOffline(true);
    await first.deliverRecordings(laterRecording);
    await first.signOut();
    first.setOffline(false);
    const otherAccount = await first.signIn();
    expect(await first.listMatchIds()).toEqual([]);
    expect((await first.getLifetimeStats()).totals.matchCount).toBe(0);
    expect(await getBackupSummary(first.context)).toMatchObject({ matchCount: 0, hiddenCount: 2 });
    await expect(loadRecording(first.context, recording.id)).rejects.toMatchObject({
      code: 'match_missing',
    });
    expect((await readBackup(otherAccount)).matches).toEqual([]);
  });

  test("the first account's unsent changes are sent when it returns", async () => {
    const { first, account } = await startSyncedPhones();
    first.setOffline(true);
    await first.deliverRecordings(laterRecording);
    await first.deleteMatch(recording.id);
    await first.signOut();
    first.setOffline(false);
    const otherAccount = await first.signIn();
    expect((await readBackup(otherAccount)).deletions).toEqual([]);
    await first.signOut();
    expect(await readBackup(await first.signIn(account.email))).toMatchObject({
      matches: [{ id: laterRecording.id }],
      deletions: [{ id: recording.id }],
    });
  });

  test("a signed-out phone lists the last account's matches and the unclaimed ones", async () => {
    const { first } = await startSyncedPhones();
    const unclaimed = createNumberedRecording(3);
    await first.signOut();
    await first.signIn();
    await first.deliverRecordings(laterRecording);
    await first.signOut();
    await first.deliverRecordings(unclaimed);
    expect(await first.listMatchIds()).toEqual([unclaimed.id, laterRecording.id]);
  });

  test('an upload in flight at the change of account does not reach the new account', async () => {
    const { phone } = await startSignedInPhone();
    const upload = phone.network.holdRequest('POST /matches', 'beforeServer');
    await phone.deliverRecordings(recording, laterRecording);
    await upload.reached;
    await signOut(phone.context);
    const otherAccount = await phone.signIn();
    upload.release();
    await phone.sync();
    expect((await readBackup(otherAccount)).matches).toEqual([]);
  });

  test("it does not inherit the first account's choice to share", async () => {
    const { phone, account } = await startSignedInPhone();
    const sharingSettings = { defaultVisibility: 'team', sharingPromptAnswered: true } as const;
    await updateSettings(phone.context, sharingSettings);
    await phone.signOut();
    await phone.signIn(account.email);
    expect(phone.state.preferences.settings).toMatchObject(sharingSettings);

    await phone.signOut();
    await phone.deliverRecordings(recording);
    const otherAccount = await phone.signIn();
    await phone.deliverRecordings(laterRecording);
    await phone.sync();
    expect((await readBackup(otherAccount)).matches).toMatchObject([
      { visibility: 'private' },
      { visibility: 'private' },
    ]);
    expect(phone.state.preferences.settings.sharingPromptAnswered).toBe(false);
  });

  test('two accounts that hold the same match id each keep their own match', async () => {
    const { first, account } = await startSyncedPhones({ title: 'First account' });
    const otherAccount = await signIn(backend);
    await uploadMatch(otherAccount, recording, { title: 'Second account' });
    for (const [email, title] of [
      [otherAccount.email, 'Second account'],
      [account.email, 'First account'],
      [otherAccount.email, 'Second account'],
    ]) {
      await first.signOut();
      await first.signIn(email);
      expect(await first.listMatches()).toMatchObject([{ id: recording.id, title }]);
      expect(await loadRecording(first.context, recording.id)).toEqual(recording);
    }
  });
});
