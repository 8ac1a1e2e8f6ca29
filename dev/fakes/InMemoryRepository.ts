import type { Repository, TableWrite } from '../../src/storage/Repository';
import { TABLES, type TableName, type TableRows } from '../../src/storage/tables';

function getRowKey(table: TableName, row: object): string {
  return TABLES[table].key
    .map(property => (row as Record<string, string | number>)[property])
    .join(' ');
}

export class InMemoryRepository implements Repository {
  /** While true, every commit rejects. */
  isFailing = false;
  private tables = new Map<TableName, ReadonlyMap<string, string>>();

  readRows<Name extends TableName>(table: Name): Promise<TableRows[Name][]> {
    const rows = [...(this.tables.get(table)?.values() ?? [])];
    return Promise.resolve(rows.map(json => JSON.parse(json) as TableRows[Name]));
  }

  async commit(writes: readonly TableWrite[]): Promise<void> {
    await Promise.resolve();
    if (this.isFailing) throw new Error('Commit rejected because isFailing is true');
    const tables = new Map(this.tables);
    for (const { table, clear, remove = [], upsert = [] } of writes) {
      const rows = new Map(clear ? [] : tables.get(table));
      for (const row of remove) rows.delete(getRowKey(table, row));
      for (const row of upsert) rows.set(getRowKey(table, row), JSON.stringify(row));
      tables.set(table, rows);
    }
    this.tables = tables;
  }
}
