import initSqlJs from 'sql.js';

/** op-sqlite's `open` on sql.js. Each call creates an empty database. */
export const open = jest.fn(() => {
  const databasePromise = initSqlJs().then(({ Database }) => new Database());

  return {
    close: jest.fn(),

    execute: jest.fn(async sql => {
      const [result] = (await databasePromise).exec(sql);
      const rows = (result?.values ?? []).map(values =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])),
      );
      return { rows };
    }),

    async executeBatch(commands) {
      if (commands.length === 0) {
        throw new Error('No SQL commands provided');
      }
      const database = await databasePromise;
      database.exec('BEGIN');
      try {
        commands.forEach(([sql, parameters]) => database.exec(sql, parameters));
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
});
