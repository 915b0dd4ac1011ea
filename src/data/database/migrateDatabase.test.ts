import { createTestGateways } from '@test/createTestGateways';
import { createNumberedRecording, TestPhone } from '@test/TestPhone';

import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS, TABLE_NAMES } from './migrations';

async function startPhoneWithMatch() {
  const phone = await TestPhone.start();
  await phone.deliverRecordings(createNumberedRecording(1));
  phone.stopApp();
  return { phone, database: phone.gateways.database };
}

test('TABLE_NAMES lists every table, so that erasing misses none', async () => {
  const { database } = createTestGateways();
  await migrateDatabase(database);
  const rows = await database.execute(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  expect(new Set(rows.map(row => row.name))).toEqual(new Set(TABLE_NAMES));
});

test('only the missing migrations are applied', async () => {
  const { database } = await startPhoneWithMatch();
  await migrateDatabase(database, [...MIGRATIONS, ['ALTER TABLE matches ADD COLUMN note TEXT']]);
  expect(await database.execute('SELECT note FROM matches')).toEqual([{ note: null }]);
  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
});

test('a failed migration gives an error and changes nothing', async () => {
  const { database } = await startPhoneWithMatch();
  const bytes = await database.exportBytes();
  await expect(
    migrateDatabase(database, [...MIGRATIONS, ['DELETE FROM matches'], ['NOT SQL']]),
  ).rejects.toMatchObject({ code: 'migration_failed' });
  expect(await database.exportBytes()).toEqual(bytes);
});

test('the schema of a later release stops the start-up and changes nothing', async () => {
  const { phone, database } = await startPhoneWithMatch();
  await database.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const bytes = await database.exportBytes();
  await phone.startApp();
  expect(phone.state.device.startup).toMatchObject({ error: { code: 'database_too_new' } });
  expect(await database.exportBytes()).toEqual(bytes);
});

test('a first start on a full disk gives an error, and a retry succeeds', async () => {
  const phone = await TestPhone.start({ profile: null, switches: { isDiskFull: true } });
  expect(phone.state.device.startup).toMatchObject({ error: { code: 'storage_full' } });
  phone.gateways.switches.updateState({ isDiskFull: false });
  await phone.restartApp();
  expect(phone.state.device.startup).toEqual({ status: 'ready' });
});

test('a full disk does not keep the player from the stored matches', async () => {
  const { phone } = await startPhoneWithMatch();
  phone.gateways.switches.updateState({ isDiskFull: true });
  await phone.startApp();
  expect(phone.state.device.startup).toEqual({ status: 'ready' });
  expect(await phone.listMatchIds()).toHaveLength(1);
});
