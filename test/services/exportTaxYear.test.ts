import Papa from 'papaparse';
import { exportTaxYear } from '../../src/services/exportTaxYear';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createSell } from '../support/records';

async function exportRows(trades, asset = createAsset()) {
  const records = { assets: [asset], trades };
  const context = await openTestContext({ records, settings: { tier: 'pro' } });
  await exportTaxYear(context, 2025);
  const [{ text }] = context.dependencies.files.sharedFiles;
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

it('requires Pro', async () => {
  const { failure } = await exportTaxYear(await openTestContext(), 2025);
  expect(failure).toEqual({ code: 'proRequired' });
});

it('writes a row for a matched lot', async () => {
  const rows = await exportRows([
    createBuy('2024-03-01', 4, 50),
    createSell('2025-03-02', 1, 40, { note: 'Rent, "March"' }),
  ]);
  expect(rows).toEqual([
    {
      Asset: 'Bitcoin',
      Symbol: 'BTC',
      Quantity: '1',
      'Date acquired': '2024-03-01',
      'Date sold': '2025-03-02',
      'Proceeds (USD)': '40.00',
      'Cost (USD)': '50.00',
      'Gain (USD)': '-10.00',
      Term: 'long',
      Note: 'Rent, "March"',
    },
  ]);
});

it("rounds the rows so that their cents add up to the year's totals", async () => {
  const buys = ['2025-01-01', '2025-01-02', '2025-01-03'].map(date => createBuy(date, 1, 10));
  const rows = await exportRows([...buys, createSell('2025-02-01', 3, 34, { fee: '2' })]);
  expect(rows.map(row => row['Proceeds (USD)'])).toEqual(['33.33', '33.34', '33.33']);
  expect(rows.map(row => row['Gain (USD)'])).toEqual(['23.33', '23.34', '23.33']);
});

it('rounds the gain from its exact value', async () => {
  const rows = await exportRows([
    createBuy('2025-01-01', 1, '1.004'),
    createSell('2025-02-01', 1, '2.006'),
  ]);
  expect(rows[0]['Gain (USD)']).toBe('1.00');
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1'])(
  'keeps %s from running as a formula',
  async text => {
    const rows = await exportRows(
      [createBuy('2025-01-01', 1, 1), createSell('2025-02-01', 1, 1, { note: text })],
      createAsset({ name: text, symbol: text }),
    );
    expect(rows).toMatchObject([{ Asset: `'${text}`, Symbol: `'${text}`, Note: `'${text}` }]);
  },
);
