import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';
import { migrateDatabase } from '../../src/storage/migrations';
import { NewerDatabaseError } from '../../src/storage/Repository';
import { SqliteRepository } from '../../src/storage/SqliteRepository';
import { createAsset } from '../support/records';

const FIRST = ['CREATE TABLE items (name TEXT)', "INSERT INTO items VALUES ('kept')"];
const SECOND = ['ALTER TABLE items ADD size INTEGER DEFAULT 7'];

let database;
let driver;
beforeEach(async () => {
  const { Database } = await initSqlJs();
  database = new Database();
  driver = createSqlJsDriver(database);
});

it('applies only the pending migrations', async () => {
  await migrateDatabase(driver, [FIRST]);
  await migrateDatabase(driver, [FIRST, SECOND]);
  expect(await driver.query('SELECT * FROM items')).toEqual([{ name: 'kept', size: 7 }]);
  expect(await driver.query('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

it('rolls back every pending migration when one fails', async () => {
  await migrateDatabase(driver, [FIRST]);
  await expect(migrateDatabase(driver, [FIRST, SECOND, ['NOT SQL']])).rejects.toThrow('syntax');
  expect(await driver.query('SELECT * FROM items')).toEqual([{ name: 'kept' }]);
  expect(await driver.query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

it('refuses a newer database and leaves its bytes untouched', async () => {
  database.run('CREATE TABLE future (name TEXT); PRAGMA user_version = 99');
  const bytes = database.export();
  await expect(SqliteRepository.open(driver)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(database.export()).toEqual(bytes);
});

it('keeps the rows when a current database is opened again', async () => {
  const asset = createAsset();
  await (await SqliteRepository.open(driver)).commit([{ table: 'assets', upsert: [asset] }]);
  expect(await (await SqliteRepository.open(driver)).readRows('assets')).toEqual([asset]);
});
