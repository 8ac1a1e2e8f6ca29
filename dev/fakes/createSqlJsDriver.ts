import type { Database } from 'sql.js';
import type { SqlDriver, SqlStatement, SqlValue } from '../../src/platform/SqlDriver';

export type SqlJsHooks = {
  /** Runs inside the transaction; a throw fails the batch at that statement. */
  beforeStatement?: (statement: SqlStatement) => void;
  afterCommit?: () => Promise<void>;
};

/** Binds text as UTF-8 bytes. sql.js would encode it in JavaScript, whereas op-sqlite does so natively. */
function runStatement(database: Database, { sql, parameters = [] }: SqlStatement): void {
  const byteArrays = parameters.map(text => new TextEncoder().encode(text));
  database.run(sql.replaceAll('?', 'CAST(? AS TEXT)'), byteArrays);
}

/** Runs the app's SQL on SQLite compiled to WebAssembly. */
export function createSqlJsDriver(database: Database, hooks: SqlJsHooks = {}): SqlDriver {
  return {
    async query(sql) {
      const [result] = await Promise.resolve(database.exec(sql));
      if (!result) return [];
      return result.values.map(row =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index] as SqlValue])),
      );
    },
    async executeBatch(statements) {
      database.run('BEGIN');
      try {
        for (const statement of statements) {
          hooks.beforeStatement?.(statement);
          runStatement(database, statement);
        }
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await hooks.afterCommit?.();
    },
  };
}
