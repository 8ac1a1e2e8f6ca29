import fc from 'fast-check';
import cloneDeep from 'lodash-es/cloneDeep';
import set from 'lodash-es/set';
import { createReport } from '../../dev/report/createReport';
import { listPlanStatuses } from '../../src/domain/plans';
import { openServiceContext } from '../../src/services/openServiceContext';
import {
  createBackupText,
  exportText,
  getPortfolio,
  importText,
  SUCCESS,
} from '../support/contextState';
import {
  createAsset,
  createBuy,
  createPlan,
  createPrice,
  createRate,
  createSell,
  createSplit,
} from '../support/records';
import { openAfterOperations, SEED } from './operations';

const REFUSAL_CODES = ['malformedJson', 'notBackup', 'unsupportedVersion', 'invalidRecord'];
const BACKUP_TEXT = createBackupText({
  exportedAt: '2025-06-15T00:00:00.000Z',
  assets: [createAsset({ currency: 'EUR' })],
  trades: [
    createBuy('2025-05-01', 3, 100, { currency: 'EUR', usdRate: '1.1' }),
    createSell('2025-06-10', 1, 120, { note: 'Note' }),
  ],
  prices: [createPrice('2025-06-05', 90)],
  fxRates: [createRate('EUR', '2025-06-02', 1.2)],
  splits: [createSplit('2025-06-07', 3, 2)],
  plans: [createPlan('2025-06-01', 'weekly', { skippedDates: ['2025-06-08'] })],
  snapshots: [{ date: '2025-06-03', totalValueUsd: '5', netContributionUsd: '4', source: 'auto' }],
  settings: { language: 'en' },
});
const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, '', 0, -1, 1_000_000, 1e300, 5e-324],
  ...['0', '1e-100', '999999999999999999', 'NaN', 'constructor', 'JPY', 'a\ud83d', 'a\u0000b'],
  ...['2024-02-29', '2025-06-22', '2999-12-31', '9999-12-31', '9999-12-31T23:59:59-10:00'],
];

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap(key => [
    [key],
    ...listPaths(value[key]).map(path => [key, ...path]),
  ]);
}

const fieldMutationArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...listPaths(JSON.parse(BACKUP_TEXT))),
      fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) }, fc.jsonValue()),
    ),
    { minLength: 1, maxLength: 2 },
  )
  .map(changes => {
    const file = JSON.parse(BACKUP_TEXT);
    for (const [path, value] of changes) set(file, path, cloneDeep(value));
    return JSON.stringify(file);
  });

const textMutationArbitrary = fc
  .tuple(fc.nat(BACKUP_TEXT.length), fc.nat(3), fc.string({ maxLength: 2 }))
  .map(
    ([index, length, text]) =>
      BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + length),
  );

it.each([
  ['fields', fieldMutationArbitrary],
  ['text', textMutationArbitrary],
])(
  'a backup with mutated %s is refused with a reason, or imports and exports',
  async (_, texts) => {
    const context = await openAfterOperations([]);
    const property = fc.asyncProperty(texts, async text => {
      const state = context.store.getState();
      const result = await importText(context, text);
      if (!result.ok) {
        expect(REFUSAL_CODES).toContain(result.failure.code);
        expect(context.store.getState()).toBe(state);
        return;
      }
      const portfolio = getPortfolio(context);
      const report = createReport(portfolio);
      expect(report.timeWeightedReturn).not.toBeNaN();
      expect(listPlanStatuses(portfolio).length).toBeLessThanOrEqual(1);
      expect(getPortfolio(await openServiceContext(context.dependencies))).toEqual(portfolio);
      expect(await importText(context, await exportText(context))).toEqual(SUCCESS);
      expect(createReport(getPortfolio(context))).toEqual(report);
    });
    await fc.assert(property, { seed: SEED, numRuns: 400 });
  },
);
