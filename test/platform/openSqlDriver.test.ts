import './mockNativeModules';
import { open } from '@op-engineering/op-sqlite';
import { openSqlDriver } from '../../src/platform/ios/openSqlDriver';

test('opens the database in WAL mode', async () => {
  await openSqlDriver();

  const database = open.mock.results.at(-1).value;
  expect(database.execute).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('binds the parameters of each statement in a batch', async () => {
  const driver = await openSqlDriver();

  await driver.executeBatch([
    { sql: 'CREATE TABLE asset (id TEXT)' },
    { sql: 'INSERT INTO asset SELECT value FROM json_each(?)', parameters: ['["btc","eth"]'] },
  ]);

  expect(await driver.query('SELECT id FROM asset')).toEqual([{ id: 'btc' }, { id: 'eth' }]);
});

test('sends the statements as one batch, so a failure rolls back the earlier ones', async () => {
  const driver = await openSqlDriver();

  const batch = driver.executeBatch([
    { sql: 'PRAGMA user_version = 1' },
    { sql: 'DELETE FROM missing_table' },
  ]);

  await expect(batch).rejects.toThrow('no such table');
  expect(await driver.query('PRAGMA user_version')).toEqual([{ user_version: 0 }]);
});

test('accepts an empty batch', async () => {
  const driver = await openSqlDriver();

  await expect(driver.executeBatch([])).resolves.toBeUndefined();
});

test('closes the connection and rejects when the file is not a database', async () => {
  const close = jest.fn();
  const execute = jest.fn().mockRejectedValue(new Error('file is not a database'));
  open.mockReturnValueOnce({ close, execute });

  await expect(openSqlDriver()).rejects.toThrow('file is not a database');
  expect(close).toHaveBeenCalledTimes(1);
});
