import { createAsset, createBuy, createRate, createSell, createSplit } from '../support/records';
import { describeTrades, HEADER, listSkipCodes, planLines } from './planText';

const BUY = '2024-01-15,buy,BTC,2,100,0,USD';
const TOTAL_HEADER = 'date,side,symbol,quantity,total,fee,currency';

describe('amounts', () => {
  test('asks whether a total includes the fee when no price shows it', () => {
    const { questions } = planLines([TOTAL_HEADER, '2024-01-15,buy,BTC,2,101,1,USD']);
    expect(questions).toEqual([{ code: 'totalIncludesFee', line: 2, value: '101' }]);
  });

  test('skips a row whose total contradicts quantity times price', () => {
    const preview = planLines([`${HEADER},total`, `${BUY},20000`]);
    expect(preview.skippedRows[0].reason).toEqual({
      code: 'totalMismatch',
      calculated: '200',
      total: '20000',
    });
  });

  test('a fee in the coin adds to the quantity of a sell', () => {
    const preview = planLines([HEADER, BUY, '2024-01-16,sell,BTC,1,100,0.01 BTC,USD']);
    expect(describeTrades(preview)[1]).toBe('2024-01-16 sell 1.01 BTC @ 100 + 1 USD');
  });

  test('a fee in another coin is converted at its typed rate', () => {
    const preview = planLines([HEADER, '2024-01-15,buy,BTC,2,100,0.01 BNB,USD'], {
      rates: { BNB: '300' },
    });
    expect(preview.trades[0].fee).toBe('3');
  });

  test('skips a buy of a negative quantity', () => {
    expect(listSkipCodes(planLines([HEADER, '2024-01-15,buy,BTC,-2,100,0,USD']))).toEqual([
      '2 invalidValue',
    ]);
  });

  test('asks for a side when only the totals are signed', () => {
    const lines = ['date,symbol,quantity,total', '2024-01-15,BTC,2,-$200', '2024-01-16,BTC,1,$120'];
    expect(planLines(lines).questions).toEqual([{ code: 'missingColumns', fields: ['side'] }]);
  });

  test('names the activity of a row that is not a trade', () => {
    expect(planLines([HEADER, '2024-01-15,Dividend,ACME,2,1,0,USD'])).toMatchObject({
      skippedRows: [{ line: 2, reason: { code: 'notTrade', value: 'Dividend' } }],
      blocker: { code: 'csvNothingToImport' },
    });
  });
});

describe('order', () => {
  const listLines = ({ trades }) => trades.map(({ line }) => line);

  test('reverses the rows of one day in a newest-first file', () => {
    const lines = [HEADER, '2024-01-16,buy,BTC,1,100,0,USD', BUY, BUY];
    expect(listLines(planLines(lines))).toEqual([4, 3, 2]);
  });

  test('orders one day by its times', () => {
    const rows = ['1:00 PM', '12:30 AM', '11:00 AM'].map(
      time => `2024-01-15 ${time},buy,BTC,1,9,0,USD`,
    );
    expect(listLines(planLines([HEADER, ...rows]))).toEqual([3, 4, 2]);
  });
});

describe('rates', () => {
  const lines = [HEADER, '2024-01-15,buy,ACME,1,10,0,EUR', '2024-03-15,buy,ACME,1,10,0,EUR'];
  const records = { fxRates: [createRate('EUR', '2024-02-01', 1.1)] };

  test('a trade before every stored rate blocks the import', () => {
    expect(planLines(lines, { rates: { EUR: '0' } }, { records })).toMatchObject({
      requiredRates: [{ currency: 'EUR', firstDate: '2024-01-15', usdPerUnit: null }],
      blocker: { code: 'rateRequired', currency: 'EUR' },
    });
  });

  test('a typed rate applies only where none is stored', () => {
    const { trades } = planLines(lines, { rates: { EUR: '1.2' } }, { records });
    expect(trades.map(({ usdRate }) => usdRate)).toEqual(['1.2', '1.1']);
  });
});

describe('assets', () => {
  test('proposes crypto for a known coin and stock otherwise', () => {
    expect(planLines([HEADER, BUY, '2024-01-15,buy,acme,1,5,0,USD']).newAssets).toMatchObject([
      { name: 'Bitcoin', symbol: 'BTC', assetClass: 'crypto' },
      { name: 'ACME', symbol: 'ACME', assetClass: 'stock' },
    ]);
  });

  test('creates an asset of the chosen class', () => {
    const { newAssets } = planLines([HEADER, BUY], {
      assets: { 'crypto:BTC': { assetClass: 'custom' } },
    });
    expect(newAssets).toMatchObject([{ assetClass: 'custom', customType: 'other' }]);
  });

  test('matches an existing asset by symbol in any case', () => {
    const records = { assets: [createAsset({ symbol: 'btc' })] };
    expect(planLines([HEADER, BUY], {}, { records }).assets[0].match.id).toBe('asset');
  });

  test('uses the existing asset that the user points at', () => {
    const records = { assets: [createAsset({ name: 'Savings', symbol: null })] };
    const choices = { assets: { 'crypto:BTC': { assetId: 'asset' } } };
    expect(planLines([HEADER, BUY], choices, { records }).assets[0].match.id).toBe('asset');
  });

  test('asks which of two assets with one symbol is meant', () => {
    const assets = ['cold', 'hot'].map(id => createAsset({ id, name: id }));
    expect(planLines([HEADER, BUY], {}, { records: { assets } }).questions).toEqual([
      {
        code: 'ambiguousAsset',
        key: 'crypto:BTC',
        assetIds: ['cold', 'hot'],
        line: 2,
        value: 'BTC',
      },
    ]);
  });

  test('recognizes a renamed asset by its trades', () => {
    const dates = ['2024-01-01', '2024-01-08', '2024-01-15'];
    const records = {
      assets: [createAsset({ name: 'Savings', symbol: null })],
      trades: dates.map(date => createBuy(date, 2, 100)),
    };
    const lines = [HEADER, ...dates.map(date => `${date},buy,BTC,2,100,0,USD`)];
    expect(planLines(lines, {}, { records }).trades).toEqual([]);
  });

  describe('in a file that names none', () => {
    const lines = ['Date,Units,Amount paid', '2024-01-15,2,$50'];

    test('asks for the asset', () => {
      expect(planLines(lines).questions).toEqual([{ code: 'defaultAsset' }]);
    });

    test('creates the described asset', () => {
      const preview = planLines(lines, { defaultAsset: { name: 'Gold', assetClass: 'custom' } });
      expect(describeTrades(preview)).toEqual(['2024-01-15 buy 2 Gold @ 25 + 0 USD']);
    });

    test('uses the chosen existing asset', () => {
      const preview = planLines(
        lines,
        { defaultAsset: { assetId: 'asset' } },
        { records: { assets: [createAsset()] } },
      );
      expect(preview.assets).toMatchObject([
        { name: 'Bitcoin', match: { id: 'asset' }, tradeCount: 1 },
      ]);
    });
  });

  test.each([
    ['free', { code: 'assetLimit' }],
    ['pro', null],
  ])('eleven new assets on the %s tier give the blocker %j', (tier, blocker) => {
    const rows = [...'ABCDEFGHIJK'].map(symbol => `2024-01-15,buy,${symbol},1,5,0,USD`);
    expect(planLines([HEADER, ...rows], {}, { tier }).blocker).toEqual(blocker);
  });
});

describe('existing trades', () => {
  const assets = [createAsset()];

  test('one stored trade accounts for one of two identical rows', () => {
    const records = { assets, trades: [createBuy('2024-01-15', '2.0', '100.00')] };
    expect(listSkipCodes(planLines([HEADER, BUY, BUY], {}, { records }))).toEqual(['2 duplicate']);
  });

  test('skips a sell of more than is held', () => {
    expect(planLines([HEADER, BUY, '2024-01-16,sell,BTC,3,100,0,USD']).skippedRows).toEqual([
      { line: 3, reason: { code: 'exceedsHoldings', heldQuantity: '2' } },
    ]);
  });

  test('skips a sell of units that a later stored sell needs', () => {
    const trades = [createBuy('2024-01-01', 5, 10), createSell('2024-03-01', 4, 10)];
    const preview = planLines(
      [HEADER, '2024-02-01,sell,BTC,2,10,0,USD'],
      {},
      { records: { assets, trades } },
    );
    expect(preview.skippedRows[0].reason).toEqual({ code: 'exceedsHoldings', heldQuantity: '1' });
  });

  test('accepts a sell that a stored split makes possible', () => {
    const records = { assets, splits: [createSplit('2024-02-01', 3, 1)] };
    const lines = [HEADER, BUY, '2024-02-01,sell,BTC,6,40,0,USD'];
    expect(planLines(lines, {}, { records }).trades).toHaveLength(2);
  });
});

test('a file with only a total is asked for the quantity alone', () => {
  const { questions } = planLines(['Date,Total,Stack', '2024-01-15,$50,0.00125']);
  expect(questions).toEqual([{ code: 'missingColumns', fields: ['quantity'] }]);
});
