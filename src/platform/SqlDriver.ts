export type SqlValue = string | number | null;

export type SqlStatement = { sql: string; parameters?: string[] };

export interface SqlDriver {
  /** Resolves the rows of one statement, keyed by column name. */
  query(sql: string): Promise<Record<string, SqlValue>[]>;
  /** Runs the statements in one transaction; rejects after rolling back if any fails. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}
