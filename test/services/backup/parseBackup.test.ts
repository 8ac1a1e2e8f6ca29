import { MAX_FILE_BYTES, MAX_TRADE_COUNT } from '../../../src/domain/limits';
import { parseBackup } from '../../../src/services/backup/parseBackup';
import { pickTextFile } from '../../../src/services/files';
import { createBackupText } from '../../support/contextState';
import { openTestContext } from '../../support/openTestContext';
import { createAsset, createBuy, createPlan, createPrice } from '../../support/records';

const TODAY = '2025-06-15';
const buy = createBuy('2025-06-01', 1, 100);
const price = createPrice('2025-06-01', 100);
const snapshot = {
  date: '2025-06-01',
  totalValueUsd: '1',
  netContributionUsd: '1',
  source: 'auto',
};

function parseFields(fields) {
  return parseBackup(createBackupText(fields), TODAY);
}

describe('refusals', () => {
  it.each([
    ['', 'malformedJson'],
    ['{"schemaVersion": 1, "assets": [', 'malformedJson'],
    ['null', 'notBackup'],
    ['[]', 'notBackup'],
    ['{"assets": [], "trades": []}', 'notBackup'],
    ['{"schemaVersion": 1, "assets": {}, "trades": []}', 'notBackup'],
  ])('refuses the text %j as %s', async (text, code) => {
    expect((await parseBackup(text, TODAY)).failure).toEqual({ code });
  });

  it('names another schema version', async () => {
    const { failure } = await parseFields({ schemaVersion: 2 });
    expect(failure).toEqual({ code: 'unsupportedVersion', version: '2' });
  });

  it('refuses more than 250,000 trades before validating any', async () => {
    const { failure } = await parseFields({ trades: Array(MAX_TRADE_COUNT + 1).fill(0) });
    expect(failure).toEqual({ code: 'tradeLimit' });
  });

  it.each([
    ['trades', 'id', 'duplicate', [buy, buy]],
    ['trades', 'assetId', 'unknownAsset', [buy, { ...buy, id: 'b', assetId: 'unknown' }]],
    ['trades', 'tradeDate', 'dateInFuture', [buy, createBuy('2025-06-23', 1, 1)]],
    ['trades', 'quantity', 'negative', [buy, createBuy('2025-06-01', -1, 1)]],
    ['trades', '', 'invalid', [buy, null]],
    ['prices', 'date', 'duplicate', [price, price]],
    [
      'plans',
      'startDate',
      'dateInFuture',
      [createPlan(TODAY, 'daily'), createPlan('9999-12-31', 'daily')],
    ],
    ['assets', 'lastPriceAt', 'required', [createAsset(), createAsset({ id: 'b', lastPrice: 5 })]],
    ['snapshots', 'totalValueUsd', 'notNumber', [snapshot, { ...snapshot, totalValueUsd: 1e300 }]],
  ])('names the row of %s whose field "%s" is %s', async (collection, field, reason, rows) => {
    const { failure } = await parseFields({ [collection]: rows });
    expect(failure).toEqual({ code: 'invalidRecord', collection, recordNumber: 2, field, reason });
  });
});

describe('accepted files', () => {
  it('accepts a trade seven days ahead', async () => {
    expect((await parseFields({ trades: [createBuy('2025-06-22', 1, 1)] })).ok).toBe(true);
  });

  it('turns lastPrice into a price record when the file has no prices', async () => {
    const lastPriceAt = new Date('2025-06-10T12:00').toISOString();
    const { value } = await parseFields({ assets: [createAsset({ lastPrice: 5.5, lastPriceAt })] });
    expect(value.records.prices).toMatchObject([{ date: '2025-06-10', price: '5.5' }]);
  });

  it('drops unknown fields', async () => {
    const { value } = await parseFields({ trades: [{ ...buy, unknownField: 1 }] });
    expect(value.records.trades).toEqual([buy]);
  });

  it('reports progress on a large file', async () => {
    const trades = Array.from({ length: 9999 }, () => createBuy('2025-06-01', 1, 1));
    const onProgress = jest.fn();
    await parseBackup(createBackupText({ trades }), TODAY, onProgress);
    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });
});

describe('pickTextFile', () => {
  async function pickFile(pickedFile) {
    const context = await openTestContext();
    context.dependencies.files.pickedFile = pickedFile;
    return pickTextFile(context, 'json');
  }

  it('returns no file when the user cancels', async () => {
    expect(await pickFile(null)).toEqual({ ok: true, value: null });
  });

  it('refuses a file over 64 MB without reading it', async () => {
    const readText = jest.fn();
    const { failure } = await pickFile({ sizeBytes: MAX_FILE_BYTES + 1, readText });
    expect(failure).toEqual({ code: 'fileTooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const { failure } = await pickFile({
      sizeBytes: 1,
      readText: () => Promise.reject(new Error()),
    });
    expect(failure).toEqual({ code: 'fileUnreadable' });
  });

  it('removes a byte order mark', async () => {
    const { value } = await pickFile({ sizeBytes: 5, readText: async () => '\uFEFF{}' });
    expect(value.text).toBe('{}');
  });
});
