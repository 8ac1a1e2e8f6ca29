import { InMemoryRepository } from '../../dev/fakes/InMemoryRepository';
import { openSqlJsRepository } from '../../dev/fakes/openSqlJsRepository';
import { listRecords } from '../../src/domain/records';
import { EMPTY_PORTFOLIO } from '../../src/domain/portfolio';
import { listPortfolioWrites, readPortfolio } from '../../src/storage/portfolioRows';
import { buildTestPortfolio } from '../support/buildTestPortfolio';
import {
  createAsset,
  createBuy,
  createPlan,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';

describe.each([
  ['SqliteRepository', () => openSqlJsRepository()],
  ['InMemoryRepository', () => new InMemoryRepository()],
])('%s', (_, openRepository) => {
  let repository;
  beforeEach(async () => {
    repository = await openRepository();
  });

  async function writeAndRead(table, rows) {
    await repository.commit([{ table, upsert: rows }]);
    return repository.readRows(table);
  }

  it('starts empty', async () => {
    expect(await repository.readRows('trades')).toEqual([]);
  });

  it('restores a portfolio with every kind of record and derived row', async () => {
    const portfolio = buildTestPortfolio({
      trades: [
        createBuy('2025-06-01', 7, 14, { fee: '2' }),
        createSell('2025-06-02', 3, 20),
        createSell('2025-06-03', 99, 20),
        createBuy('2025-06-04', 1, 1, { deleted: true }),
      ],
      prices: [createPrice('2025-06-05', 13)],
      fxRates: [createRate('EUR', '2025-06-01', 1.1)],
      splits: [createSplit('2025-06-10', 1, 3)],
      plans: [createPlan('2025-06-01', 'weekly', { skippedDates: ['2025-06-08'] })],
    });
    await repository.commit(
      listPortfolioWrites(EMPTY_PORTFOLIO, portfolio, listRecords(portfolio.records)),
    );
    expect(await readPortfolio(repository, '2025-06-15')).toEqual(portfolio);
  });

  it.each([
    ['quotes', `O'Neil "A" \\ B`],
    ['SQL', "'); DROP TABLE trades; --"],
    ['JSON', '{"a": [1, null]}'],
    ['a number', '007.10'],
    ['emoji and CJK', '🚀 比特币 ビットコイン'],
    ['NUL', 'before\u0000after'],
    ['control characters', 'a\r\n\t\u001f\u2028b'],
    ['nothing', ''],
  ])('keeps text that holds %s', async (_, note) => {
    const trade = createBuy('2025-01-01', 1, 1, { note });
    expect(await writeAndRead('trades', [trade])).toEqual([trade]);
  });

  it('keeps a decimal of 18 integer digits and 100 decimal places', async () => {
    const price = createPrice('2025-01-01', `${'9'.repeat(18)}.${'1'.repeat(100)}`);
    expect(await writeAndRead('prices', [price])).toEqual([price]);
  });

  it.each([0.1 + 0.2, 1 / 3, 5e-324, Number.MAX_VALUE, null, true, '1', { nested: [null] }])(
    'keeps the JSON value %j',
    async value => {
      const setting = { name: 'example', value };
      expect(await writeAndRead('settings', [setting])).toEqual([setting]);
    },
  );

  it('replaces the row that has the same key', async () => {
    await writeAndRead('assets', [createAsset({ name: 'Old' })]);
    const rows = await writeAndRead('assets', [createAsset({ name: 'New' })]);
    expect(rows).toMatchObject([{ name: 'New' }]);
  });

  it('keeps the later of two versions in one write', async () => {
    const prices = [createPrice('2025-01-01', 1), createPrice('2025-01-01', 2)];
    expect(await writeAndRead('prices', prices)).toMatchObject([{ price: '2' }]);
  });

  it('removes by the whole of a composite key', async () => {
    const kept = createPrice('2025-01-02', 2);
    await writeAndRead('prices', [createPrice('2025-01-01', 1), kept]);
    await repository.commit([{ table: 'prices', remove: [createPrice('2025-01-01', 9)] }]);
    expect(await repository.readRows('prices')).toEqual([kept]);
  });

  it('clears and removes before it upserts', async () => {
    await writeAndRead('assets', [createAsset({ id: 'old' })]);
    const rows = [createAsset()];
    await repository.commit([{ table: 'assets', clear: true, remove: rows, upsert: rows }]);
    expect(await repository.readRows('assets')).toEqual(rows);
  });

  it('writes more rows than fit in one statement', async () => {
    const trades = Array.from({ length: 4001 }, () => createBuy('2025-01-01', 1, 1));
    expect(await writeAndRead('trades', trades)).toHaveLength(4001);
  });

  it('applies none of the writes when a later one fails', async () => {
    const unserializable = { name: 'example', value: 1n };
    const commit = repository.commit([
      { table: 'assets', upsert: [createAsset()] },
      { table: 'settings', upsert: [unserializable] },
    ]);
    await expect(commit).rejects.toThrow('BigInt');
    expect(await repository.readRows('assets')).toEqual([]);
  });
});

it('SqliteRepository rolls back when SQLite refuses a row', async () => {
  const repository = await openSqlJsRepository();
  const commit = repository.commit([
    { table: 'assets', upsert: [createAsset()] },
    { table: 'trades', upsert: [createBuy('2025-01-01', 1, 1, { side: null })] },
  ]);
  await expect(commit).rejects.toThrow('NOT NULL');
  expect(await repository.readRows('assets')).toEqual([]);
});
