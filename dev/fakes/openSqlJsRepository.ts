import initSqlJs from 'sql.js';
import { SqliteRepository } from '../../src/storage/SqliteRepository';
import { createSqlJsDriver, type SqlJsHooks } from './createSqlJsDriver';

/** Opens the app's repository on an empty SQLite database in memory. */
export async function openSqlJsRepository(hooks?: SqlJsHooks): Promise<SqliteRepository> {
  const { Database } = await initSqlJs();
  return SqliteRepository.open(createSqlJsDriver(new Database(), hooks));
}
