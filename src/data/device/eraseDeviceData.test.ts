import { createFakeApi } from '@dev/fakeApi';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { TABLE_NAMES } from '../database/migrations';

const recording = createNumberedRecording(1);

async function startErasedPhone() {
  const phone = await TestPhone.start({ backend: createFakeApi({ clock: Date }) });
  await phone.deliverRecordings(recording);
  await phone.updateMatch(recording.id, { title: 'A memorable title' });
  phone.gateways.watch.deliverFile('bad.json', '{');
  const account = await phone.signIn();
  await phone.eraseDeviceData();
  await phone.sync();
  return { phone, account };
}

test('every table, the inbox, the profile and the settings are emptied', async () => {
  const { phone } = await startErasedPhone();
  for (const tableName of TABLE_NAMES) {
    expect(await phone.gateways.database.execute(`SELECT * FROM ${tableName}`)).toEqual([]);
  }
  expect(await phone.gateways.watch.listInboxFiles()).toEqual([]);
  expect([...phone.gateways.keyValueStorage.items.keys()]).toEqual([]);
});

test('erased data is not left in the database file', async () => {
  const { phone } = await startErasedPhone();
  const file = Buffer.from(await phone.gateways.database.exportBytes());
  expect(file.includes('A memorable title')).toBe(false);
});

test('the session is revoked and the watch loses the profile', async () => {
  const { phone, account } = await startErasedPhone();
  await expect(account.send('GET', '/me')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(phone.gateways.watch.link.getState().profile).toBeNull();
});
