import chunk from 'lodash-es/chunk';
import type { SqlDriver, SqlStatement } from '../platform/SqlDriver';
import { migrateDatabase } from './migrations';
import type { Repository, TableWrite } from './Repository';
import { TABLES, type ColumnType, type TableName, type TableRows } from './tables';

/** Bounds the size of one JSON parameter. */
const ROWS_PER_STATEMENT = 2000;

function toSqlName(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function listColumns(table: TableName): [property: string, type: ColumnType][] {
  return Object.entries(TABLES[table].columns);
}

function getReadExpression(property: string, type: ColumnType): string {
  const column = toSqlName(property);
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

/** Binds each row as an array of the values of `properties`, which `selectValues` reads back. */
function createRowStatements(
  sql: string,
  properties: readonly string[],
  rows: readonly object[] = [],
): SqlStatement[] {
  const toValues = (row: object) => properties.map(name => (row as Record<string, unknown>)[name]);
  return chunk(rows, ROWS_PER_STATEMENT).map(batch => ({
    sql,
    parameters: [JSON.stringify(batch.map(toValues))],
  }));
}

function selectValues(table: TableName, properties: readonly string[]): string {
  const types: Record<string, ColumnType> = TABLES[table].columns;
  const values = properties.map(
    (property, index) => `value ${types[property] === 'json' ? '->' : '->>'} '$[${index}]'`,
  );
  return `SELECT ${values.join()} FROM json_each(?)`;
}

function createStatements({ table, clear, remove, upsert }: TableWrite): SqlStatement[] {
  const tableName = toSqlName(table);
  const key: readonly string[] = TABLES[table].key;
  const properties = Object.keys(TABLES[table].columns);
  const removeSql = `DELETE FROM ${tableName} WHERE (${key.map(toSqlName).join()})
    IN (${selectValues(table, key)})`;
  const upsertSql = `REPLACE INTO ${tableName} (${properties.map(toSqlName).join()})
    ${selectValues(table, properties)}`;
  return [
    ...(clear ? [{ sql: `DELETE FROM ${tableName}` }] : []),
    ...createRowStatements(removeSql, key, remove),
    ...createRowStatements(upsertSql, properties, upsert),
  ];
}

/**
 * Rows cross the driver as JSON arrays, so that SQLite and `JSON.parse` convert them in native code
 * instead of the interpreter converting each cell. Values are always bound, never part of the SQL.
 */
export class SqliteRepository implements Repository {
  private constructor(private readonly driver: SqlDriver) {}

  static async open(driver: SqlDriver): Promise<SqliteRepository> {
    await migrateDatabase(driver);
    return new SqliteRepository(driver);
  }

  async readRows<Name extends TableName>(table: Name): Promise<TableRows[Name][]> {
    const pairs = listColumns(table).map(
      ([property, type]) => `'${property}', ${getReadExpression(property, type)}`,
    );
    const [result] = await this.driver.query(
      `SELECT json_group_array(json_object(${pairs.join()})) AS json FROM ${toSqlName(table)}`,
    );
    return JSON.parse(String(result?.json)) as TableRows[Name][];
  }

  async commit(writes: readonly TableWrite[]): Promise<void> {
    const statements = writes.flatMap(createStatements);
    if (statements.length > 0) await this.driver.executeBatch(statements);
  }
}
