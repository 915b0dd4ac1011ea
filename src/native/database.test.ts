import { open } from '@op-engineering/op-sqlite';

import { createDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

function mockConnection(rows: object[] = []) {
  const connection = { execute: jest.fn(async (_sql: string) => ({ rows })), close: jest.fn() };
  jest.mocked(open).mockReturnValue(connection as never);
  return connection;
}

test('makes commits durable before the first transaction', async () => {
  const connection = mockConnection();
  await createDatabase().runTransaction(transaction => transaction.execute('DELETE FROM items'));
  expect(connection.execute.mock.calls.map(([sql]) => sql)).toEqual([
    'PRAGMA journal_mode = WAL',
    'PRAGMA synchronous = FULL',
    'PRAGMA fullfsync = ON',
    'PRAGMA foreign_keys = ON',
    'BEGIN',
    'DELETE FROM items',
    'COMMIT',
  ]);
});

test('returns a BLOB as a Uint8Array', async () => {
  mockConnection([{ id: 1, bytes: Uint8Array.of(1, 255).buffer }]);
  expect(await createDatabase().execute('SELECT * FROM items')).toEqual([
    { id: 1, bytes: Uint8Array.of(1, 255) },
  ]);
});

test('opens again after a failed attempt', async () => {
  const connection = mockConnection();
  connection.execute.mockRejectedValueOnce(new Error('disk I/O error'));
  const database = createDatabase();
  await expect(database.execute('SELECT 1')).rejects.toThrow('disk I/O error');
  expect(connection.close).toHaveBeenCalledTimes(1);
  await expect(database.execute('SELECT 1')).resolves.toEqual([]);
});
