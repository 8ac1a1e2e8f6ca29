import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlValue } from '../SqlDriver';

const DATABASE_NAME = 'evenpace.sqlite';

/**
 * Opens the database in the app's Library directory, which device backups include.
 *
 * op-sqlite runs a batch, from BEGIN to COMMIT, as one task on the connection's only thread, so a
 * query never observes an open transaction. Its `transaction` method has no such guarantee.
 */
export async function openSqlDriver(): Promise<SqlDriver> {
  const database = open({ name: DATABASE_NAME });
  try {
    await database.execute('PRAGMA journal_mode = WAL');
  } catch (error) {
    database.close();
    throw error;
  }

  return {
    async query(sql) {
      const { rows } = await database.execute(sql);
      return rows as Record<string, SqlValue>[];
    },

    async executeBatch(statements) {
      // op-sqlite rejects an empty batch.
      if (statements.length > 0) {
        await database.executeBatch(statements.map(({ sql, parameters = [] }) => [sql, parameters]));
      }
    },
  };
}
