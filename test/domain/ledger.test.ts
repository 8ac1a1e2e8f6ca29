import { getQuantityOnDate } from '../../src/domain/holding';
import { buildLedger } from '../../src/domain/ledger';
import { rewindLedger } from '../../src/domain/rewindLedger';
import { buildTestPortfolio, getLedger } from '../support/buildTestPortfolio';
import { ASSET_ID, createAsset, createBuy, createSell, createSplit } from '../support/records';

function buildTradeLedger(...trades) {
  return getLedger(buildTestPortfolio({ trades }));
}

describe('FIFO', () => {
  it('adds the fee to the cost of a buy', () => {
    const ledger = buildTradeLedger(createBuy('2025-01-01', 0.5, 40000, { fee: '10' }));
    expect(ledger).toMatchObject({ investedUsd: '20010', costBasisUsd: '20010' });
  });

  it('sells the oldest lot first', () => {
    const ledger = buildTradeLedger(
      createBuy('2025-01-01', 1, 100),
      createBuy('2025-01-02', 1, 200),
      createSell('2025-01-03', 1, 300),
    );
    expect(ledger).toMatchObject({
      realizedPnlUsd: '200',
      lots: [{ openDate: '2025-01-02', qtyRemaining: '1', costUsd: '200' }],
    });
  });

  it('leaves exactly no cost after a full sale', () => {
    const ledger = buildTradeLedger(
      createBuy('2025-01-01', 7, 14, { fee: '2' }),
      createSell('2025-01-02', 3, 20),
      createSell('2025-01-03', 4, 20),
    );
    expect(ledger).toMatchObject({ costBasisUsd: '0', realizedPnlUsd: '40', lots: [] });
  });

  it('accepts a sale of 0.8 after buys of 0.7 and 0.1', () => {
    const ledger = buildTradeLedger(
      createBuy('2025-01-01', 0.7, 10),
      createBuy('2025-01-02', 0.1, 10),
      createSell('2025-01-03', 0.8, 10),
    );
    expect(ledger).toMatchObject({ quantity: '0', oversoldTrades: [] });
  });

  it('deducts the fee of a sell from its proceeds', () => {
    const ledger = buildTradeLedger(
      createBuy('2025-01-01', 4, 50, { fee: '8' }),
      createSell('2025-01-02', 1, 80, { fee: '3' }),
    );
    expect(ledger).toMatchObject({
      costBasisUsd: '156',
      realizedEntries: [{ proceedsUsd: '77', costUsd: '52', gainUsd: '25' }],
    });
  });

  it('gives the remainder of the proceeds to the last lot', () => {
    const { realizedEntries } = buildTradeLedger(
      createBuy('2025-01-01', 1, 1),
      createBuy('2025-01-02', 1, 1),
      createBuy('2025-01-03', 1, 1),
      createSell('2025-01-04', 3, 1, { fee: '2' }),
    );
    expect(realizedEntries.map(entry => entry.proceedsUsd)).toEqual([
      '0.3333333333333333333333333333',
      '0.3333333333333333333333333333',
      '0.3333333333333333333333333334',
    ]);
  });

  it('shares proceeds exactly among lots of a huge quantity', () => {
    const { realizedEntries } = buildTradeLedger(
      createBuy('2025-01-01', '300000000000000000', 0),
      createBuy('2025-01-02', '600000000000000000', 0),
      createSell('2025-01-03', '900000000000000000', '0.00000000000000001', { fee: '6' }),
    );
    expect(realizedEntries.map(entry => entry.proceedsUsd)).toEqual(['1', '2']);
  });

  it('leaves out and flags a sell that exceeds holdings', () => {
    const ledger = buildTradeLedger(
      createBuy('2025-01-01', 1, 100),
      createSell('2025-01-02', 2, 300, { id: 'sell' }),
    );
    expect(ledger).toMatchObject({
      quantity: '1',
      realizedPnlUsd: '0',
      oversoldTrades: [{ tradeId: 'sell', heldQuantity: '1' }],
    });
  });

  it('ignores a deleted trade', () => {
    expect(buildTradeLedger(createBuy('2025-01-01', 1, 100, { deleted: true })).lots).toEqual([]);
  });
});

describe('order within a day', () => {
  it('applies buys before sells', () => {
    const ledger = buildTradeLedger(
      createSell('2024-05-06', 4, 12),
      createBuy('2024-05-06', 4, 10),
    );
    expect(ledger).toMatchObject({ realizedPnlUsd: '8', oversoldTrades: [] });
  });

  it('orders buys by creation time, then by id', () => {
    const { lots } = buildTradeLedger(
      createBuy('2025-01-01', 1, 1, { id: 'a', createdAt: '2025-01-01T10:00:00.000Z' }),
      createBuy('2025-01-01', 1, 1, { id: 'c' }),
      createBuy('2025-01-01', 1, 1, { id: 'b' }),
    );
    expect(lots.map(lot => lot.buyTradeId)).toEqual(['b', 'c', 'a']);
  });
});

describe('splits', () => {
  it('multiplies a lot and keeps its cost and date', () => {
    const portfolio = buildTestPortfolio({
      trades: [createBuy('2025-01-01', 6, 90)],
      splits: [createSplit('2025-02-01', 3, 1)],
    });
    expect(getLedger(portfolio).lots).toMatchObject([
      { qtyRemaining: '18', costUsd: '540', openDate: '2025-01-01' },
    ]);
  });

  it('applies before the trades of its date', () => {
    const portfolio = buildTestPortfolio({
      trades: [createBuy('2025-01-01', 1, 90), createBuy('2025-02-01', 1, 30)],
      splits: [createSplit('2025-02-01', 3, 1)],
    });
    expect(getLedger(portfolio).quantity).toBe('4');
  });

  it('gives the rounding remainder to the last lot', () => {
    const portfolio = buildTestPortfolio({
      trades: [createBuy('2025-01-01', 2, 9), createBuy('2025-01-02', 2, 9)],
      splits: [createSplit('2025-02-01', 1, 3)],
    });
    expect(getLedger(portfolio).lots.map(lot => lot.qtyRemaining)).toEqual([
      '0.6666666666666666666666666667',
      '0.6666666666666666666666666666',
    ]);
  });

  it.each([
    ['2024-12-31', '0'],
    ['2025-01-31', '6'],
    ['2025-02-01', '18'],
    ['2025-03-01', '10'],
  ])('holds on %s a quantity of %s', (date, quantity) => {
    const { holdings } = buildTestPortfolio({
      trades: [createBuy('2025-01-01', 6, 90), createSell('2025-03-01', 8, 30)],
      splits: [createSplit('2025-02-01', 3, 1)],
    });
    expect(getQuantityOnDate(holdings.get(ASSET_ID), date).toFixed()).toBe(quantity);
  });
});

describe('rewindLedger', () => {
  const asset = createAsset();
  const events = [
    createBuy('2025-01-01', '7.00', 14, { fee: '2' }),
    createBuy('2025-01-02', 3, 11),
    createSell('2025-01-03', 3, 20),
    createSell('2025-01-04', 50, 20),
    createBuy('2025-01-05', 2, 17),
    createSell('2025-01-06', 8, 21, { fee: '1' }),
  ];

  it.each([0, 1, 2, 3, 4, 5])('equals the ledger of the first %i events', keptCount => {
    expect(rewindLedger(buildLedger(asset, events), events, keptCount, false)).toEqual(
      buildLedger(asset, events.slice(0, keptCount)),
    );
  });

  it('does not undo a split', () => {
    const splitEvents = [...events, createSplit('2025-02-01', 1, 3)];
    expect(rewindLedger(buildLedger(asset, splitEvents), splitEvents, 6, false)).toBeNull();
  });
});
