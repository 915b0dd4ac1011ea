export type SqlValue = string | number | null | Uint8Array;

export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one statement with positional parameters and returns its rows. */
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Statements issued outside a transaction wait until it has ended. */
export interface Database extends SqlExecutor {
  /** Commits durably when `body` resolves and rolls back when it rejects. Not reentrant. */
  runTransaction<Result>(body: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
