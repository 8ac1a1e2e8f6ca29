import fc from 'fast-check';
import { readCsvTable } from '../../src/domain/csv/readCsvTable';
import { getRecordSchemas } from '../../src/domain/recordSchemas';
import { importCsv, previewCsvImport } from '../../src/services/csv/importCsv';
import { openTestContext } from '../support/openTestContext';

const FILES = [
  `date,side,symbol,quantity,price,fee,currency,total,note
2025-05-06,buy,BTC,0.5,"22,400.00",0.001 BTC,USD,11200,First
2025-05-07,buy,ACME,12,204.10,1.50 USD,GBX,,
2025-05-08,sell,BTC,0.25,24000,4.80,USD,5995.20,`,
  `Title;;\nDate;Amount paid;BTC bought;Fee\n13.05.2025;50,00 €;0,001;1\n20.05.2025;1.050,00 €;0,02;`,
  `Date,Sent Amount,Sent Currency,Received Amount,Received Currency,Fee Amount,Fee Currency
2025-05-01,101,USD,0.001,BTC,1,USD\n2025-05-03,0.0005,BTC,54.50,EUR,0.01,BNB`,
  `Date,Side,Name,Quantity,Price,Currency,USD rate,Asset class,Split numerator,Split denominator
2025-05-01,buy,Acme,6,90,EUR,1.1,stock,,\n2025-05-02,split,Acme,,,EUR,,stock,3,1
2025-05-03,sell,Acme,15,35,EUR,1.2,stock,,`,
];
const FRAGMENTS = [
  '',
  ',',
  ';',
  '"',
  '\n',
  '-',
  '.',
  '0',
  '(',
  'e99',
  'e-999',
  '$',
  '¥',
  'BTC',
  '9'.repeat(30),
  '__proto__',
  ' '.repeat(5000),
  '1,'.repeat(2000),
];
const CHOICES = {
  numberStyle: 'decimalPoint',
  dateOrder: 'dayFirst',
  totalIncludesFee: true,
  currency: 'USD',
  defaultAsset: { name: 'Savings', assetClass: 'crypto' },
  rates: { EUR: '1.1', GBP: '1.25', BNB: '600' },
};

const editArbitrary = fc.record({
  offset: fc.nat(),
  removedLength: fc.nat(6),
  insertion: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 3 })),
});

function applyEdit(text, { offset, removedLength, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + removedLength);
}

async function checkImport(text) {
  const table = readCsvTable(text);
  if (!table.ok) return expect(table.failure.code).toMatch(/^csv/);
  const context = await openTestContext();
  const plan = previewCsvImport(context, table.value, CHOICES);
  if (plan.status === 'questions') return expect(plan.questions[0].code).toBe('missingColumns');

  const { trades, splits, skippedRows, blocker } = plan.preview;
  expect(trades.length + splits.length + skippedRows.length).toBe(table.value.rows.length);
  const result = await importCsv(context, table.value, CHOICES);
  if (blocker) return expect(result.failure).toEqual(blocker);

  expect(result.ok).toBe(true);
  const { records, holdings } = context.store.getState().portfolio;
  const schemas = getRecordSchemas('2025-06-22');
  for (const kind of ['assets', 'trades', 'splits']) {
    for (const record of records[kind].values())
      expect(schemas[kind].parse(record)).toEqual(record);
  }
  expect([...holdings.values()].flatMap(({ ledger }) => ledger.oversoldTrades)).toEqual([]);
  const repeated = await importCsv(context, table.value, CHOICES);
  expect(repeated.failure).toEqual({ code: 'csvNothingToImport' });
}

test('a mutated file ends in a valid, repeatable import or a typed refusal', async () => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...FILES), editsArbitrary, async (text, edits) => {
      await checkImport(edits.reduce(applyEdit, text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
