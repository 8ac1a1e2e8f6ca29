import { summarizePortfolio } from '../../src/domain/summary';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { TABLES } from '../../src/storage/tables';
import { createAsset } from './records';

export const SUCCESS = { ok: true, value: null };

export function getPortfolio(context) {
  return context.store.getState().portfolio;
}

export function getSettings(context) {
  return context.store.getState().settings;
}

export function getTotalValue(context) {
  return summarizePortfolio(getPortfolio(context)).totalValueUsd.toFixed();
}

/** Returns the text of a backup file that has the default asset unless `fields` lists others. */
export function createBackupText(fields = {}) {
  return JSON.stringify({ schemaVersion: 1, assets: [createAsset()], trades: [], ...fields });
}

export async function exportText(context) {
  await exportBackup(context);
  return context.dependencies.files.sharedFiles.at(-1).text;
}

export { restoreBackupText as importText } from '../../dev/sample/restoreBackupText';

/** Reads every table, with its rows in key order. */
export async function readAllTables(repository) {
  const tables = {};
  for (const [name, { key }] of Object.entries(TABLES)) {
    const getKey = row => key.map(property => row[property]).join(' ');
    const rows = await repository.readRows(name);
    tables[name] = rows.sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
  }
  return tables;
}
