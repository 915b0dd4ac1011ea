import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '@data/gateways/database';
import { serializeConnection } from '@data/gateways/serializeConnection';

import type { Switches } from './switches';

export interface DatabaseStandIn extends Database {
  /** The SQLite file as of the last commit. */
  exportBytes(): Promise<Uint8Array>;
}

export interface DatabaseOptions {
  sqlJs: Promise<SqlJsStatic>;
  switches: Switches;
  /** The SQLite file to open. The default is an empty database. */
  initialBytes?: Uint8Array;
  /** Receives the SQLite file after each commit, which resolves only when this has. */
  saveBytes?(bytes: Uint8Array): Promise<void>;
}

function executeStatement<Row>(sqlite: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
  const statement = sqlite.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

/** SQLite compiled to WebAssembly, behind the same transaction code as on the phone. */
export function createDatabaseStandIn(options: DatabaseOptions): DatabaseStandIn {
  const { sqlJs, switches, initialBytes, saveBytes } = options;
  const opening = sqlJs.then(module => {
    const sqlite = new module.Database(initialBytes);
    sqlite.run('PRAGMA foreign_keys = ON');
    return sqlite;
  });
  let isInTransaction = false;
  let isReadOnly = false;

  function executeOnDisk<Row>(sqlite: SqlJsDatabase, sql: string, parameters: SqlValue[]): Row[] {
    if (isReadOnly !== switches.getState().isDiskFull) {
      isReadOnly = !isReadOnly;
      sqlite.run(`PRAGMA query_only = ${isReadOnly}`);
    }
    try {
      return executeStatement<Row>(sqlite, sql, parameters);
    } catch (error) {
      // A full disk is simulated by a read-only connection, with the message of SQLITE_FULL.
      throw isReadOnly && String(error).includes('readonly')
        ? new Error('database or disk is full')
        : error;
    }
  }

  const database = serializeConnection({
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const sqlite = await opening;
      const rows = executeOnDisk<Row>(sqlite, sql, parameters);
      isInTransaction = sql === 'BEGIN' || (isInTransaction && !/^(COMMIT|ROLLBACK)$/.test(sql));
      if (saveBytes && !isInTransaction && !/^\s*SELECT\b/i.test(sql)) {
        await saveBytes(sqlite.export());
      }
      return rows;
    },
  });

  return {
    ...database,
    // The empty transaction waits for any open one to end.
    exportBytes: () => database.runTransaction(async () => (await opening).export()),
  };
}
