import { open, type DB, type Scalar } from '@op-engineering/op-sqlite';

import type { Database, SqlValue } from '@data/gateways/database';
import { serializeConnection } from '@data/gateways/serializeConnection';

// The watch deletes a match once its commit is acknowledged, so a commit must survive a power loss.
// That takes `synchronous = FULL` in WAL mode, and `fullfsync` on Apple's file systems.
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'foreign_keys = ON',
];

async function openConnection(): Promise<DB> {
  const connection = open({ name: 'mezzala.db' });
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** op-sqlite returns a BLOB as an ArrayBuffer. */
function wrapBlobs(row: Record<string, Scalar>): Record<string, Scalar> {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) {
      row[column] = new Uint8Array(value);
    }
  }
  return row;
}

/**
 * Opens on first use, so that a failure reaches the start-up screen and can be retried.
 * op-sqlite's own `transaction` is not used: a concurrent `execute` would run inside it.
 */
export function createDatabase(): Database {
  let connection: DB | undefined;
  return serializeConnection({
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      connection ??= await openConnection();
      const { rows } = await connection.execute(sql, parameters);
      return rows.map(wrapBlobs) as Row[];
    },
  });
}
