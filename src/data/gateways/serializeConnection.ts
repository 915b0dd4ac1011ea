import type { Database, SqlExecutor, SqlValue } from './database';

/** Adds transactions to one SQLite `connection` and runs its operations in FIFO order. */
export function serializeConnection(connection: SqlExecutor): Database {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(
    body: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN');
    try {
      const result = await body(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back. ROLLBACK then
      // fails, and its error must not replace the cause.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueOperation(() => connection.execute<Row>(sql, parameters)),
    runTransaction: body => enqueueOperation(() => runTransaction(body)),
  };
}
