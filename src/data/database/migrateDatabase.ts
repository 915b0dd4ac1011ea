import { DataError, toAppError } from '../errors';
import type { Database } from '../gateways/database';
import { MIGRATIONS, type Migration } from './migrations';

/**
 * Applies the missing migrations in one transaction. `PRAGMA user_version` is the number of applied
 * migrations. After a failure, and for a schema of a later release, the database is unchanged.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  try {
    await database.runTransaction(async transaction => {
      const [{ user_version: version }] = await transaction.execute<{ user_version: number }>(
        'PRAGMA user_version',
      );
      if (version > migrations.length) {
        throw new DataError(
          'database_too_new',
          `Schema version ${version} is above the supported version ${migrations.length}`,
        );
      }
      if (version === migrations.length) return;
      for (const statement of migrations.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (cause) {
    const { code } = toAppError(cause, 'migration_failed');
    throw new DataError(code, `Migration to schema version ${migrations.length} failed`, { cause });
  }
}
