import { TABLE_NAMES } from '@data/database/migrations';
import { loadRecording } from '@data/recordings/loadRecording';
import { signOut } from '@data/session/session';

import { readBackup, type TestPhone } from '../TestPhone';
import { recording, startPhone, startSyncedPhones } from './phones';

const FEED = 'GET /matches/changes';
const DOWNLOAD = 'GET /matches/*/recording';

/** A new phone whose restore is waiting for `route`. */
async function startRestore(route: string, stage: 'beforeServer' | 'afterServer') {
  const { account: otherSession } = await startSyncedPhones();
  const phone = await startPhone();
  const request = phone.network.holdRequest(route, stage);
  const session = await phone.beginSession(otherSession.email);
  await request.reached;
  return { phone, session, otherSession, releaseRequest: request.release };
}

async function listNonEmptyTables({ gateways }: TestPhone) {
  const rowLists = await Promise.all(
    TABLE_NAMES.map(name => gateways.database.execute(`SELECT 1 FROM ${name}`)),
  );
  return TABLE_NAMES.filter((_name, index) => rowLists[index].length > 0);
}

describe.each([FEED, DOWNLOAD])('during %s', route => {
  test('erasing leaves no row on the phone and the backup unchanged', async () => {
    const { phone, otherSession, releaseRequest } = await startRestore(route, 'afterServer');
    await phone.eraseDeviceData();
    releaseRequest();
    await phone.sync();
    expect(await listNonEmptyTables(phone)).toEqual([]);
    expect((await readBackup(otherSession)).matches).toHaveLength(1);
  });

  test('a change of account gives the new account nothing of the first', async () => {
    const { phone, releaseRequest } = await startRestore(route, 'afterServer');
    await signOut(phone.context);
    const otherAccount = await phone.beginSession();
    releaseRequest();
    await phone.sync();
    expect(await phone.listMatchIds()).toEqual([]);
    expect((await readBackup(otherAccount)).matches).toEqual([]);
  });

  test('a 401 ends the session, and the next sign-in completes the restore', async () => {
    const { phone, session, releaseRequest } = await startRestore(route, 'beforeServer');
    await session.send('POST', '/auth/sign-out');
    releaseRequest();
    await phone.sync();
    expect(phone.state.session.session.status).toBe('expired');
    await phone.signIn(session.email);
    phone.setOffline(true);
    expect(await loadRecording(phone.context, recording.id)).toEqual(recording);
  });
});
