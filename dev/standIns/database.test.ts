import initSqlJs from 'sql.js';

import { createDatabaseStandIn, type DatabaseOptions } from './database';
import { createSwitches } from './switches';

const sqlJs = initSqlJs();

async function createDatabase(options: Partial<DatabaseOptions> = {}) {
  const database = createDatabaseStandIn({ sqlJs, switches: createSwitches(), ...options });
  await database.execute('CREATE TABLE IF NOT EXISTS items (value)');
  return database;
}

test('binds and returns bytes', async () => {
  const database = await createDatabase();
  await database.execute('INSERT INTO items VALUES (?)', [Uint8Array.of(0, 255)]);
  expect(await database.execute('SELECT * FROM items')).toEqual([{ value: Uint8Array.of(0, 255) }]);
});

test('rolls back a transaction whose body rejects', async () => {
  const database = await createDatabase();
  const result = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO items VALUES (1)');
    throw new Error('body failed');
  });
  await expect(result).rejects.toThrow('body failed');
  expect(await database.execute('SELECT * FROM items')).toEqual([]);
});

test('reports the cause when SQLite has already rolled back', async () => {
  const database = await createDatabase();
  await database.execute('CREATE TABLE keys (id PRIMARY KEY)');
  const result = database.runTransaction(transaction =>
    transaction.execute('INSERT OR ROLLBACK INTO keys VALUES (1), (1)'),
  );
  await expect(result).rejects.toThrow('UNIQUE constraint failed');
});

test('keeps a concurrent statement out of an open transaction', async () => {
  const database = await createDatabase();
  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO items VALUES (1)');
      throw new Error('body failed');
    }),
    database.execute('INSERT INTO items VALUES (2)'),
  ]);
  expect(await database.execute('SELECT * FROM items')).toEqual([{ value: 2 }]);
});

test('rejects writes and allows reads while the disk is full', async () => {
  const switches = createSwitches();
  const database = await createDatabase({ switches });
  switches.updateState({ isDiskFull: true });
  await expect(database.execute('INSERT INTO items VALUES (1)')).rejects.toThrow('disk is full');
  expect(await database.execute('SELECT * FROM items')).toEqual([]);
});

test('saves the file before a commit resolves', async () => {
  let savedBytes: Uint8Array | undefined;
  const database = await createDatabase({ saveBytes: async bytes => void (savedBytes = bytes) });
  await database.runTransaction(transaction => transaction.execute('INSERT INTO items VALUES (1)'));
  const reopened = await createDatabase({ initialBytes: savedBytes });
  expect(await reopened.execute('SELECT * FROM items')).toEqual([{ value: 1 }]);
});

test('still enforces foreign keys after an export', async () => {
  const database = await createDatabase();
  await database.exportBytes();
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('accepts writes again once a persistent disk is no longer full', async () => {
  const switches = createSwitches();
  const database = await createDatabase({ switches, saveBytes: async () => {} });
  const insertItem = () =>
    database.runTransaction(transaction => transaction.execute('INSERT INTO items VALUES (1)'));
  switches.updateState({ isDiskFull: true });
  await expect(insertItem()).rejects.toThrow('disk is full');
  switches.updateState({ isDiskFull: false });
  await insertItem();
  expect(await database.execute('SELECT * FROM items')).toEqual([{ value: 1 }]);
});

test('exports a file that another database can open', async () => {
  const database = await createDatabase();
  await database.execute('INSERT INTO items VALUES (1)');
  const copy = await createDatabase({ initialBytes: await database.exportBytes() });
  expect(await copy.execute('SELECT * FROM items')).toEqual([{ value: 1 }]);
});
