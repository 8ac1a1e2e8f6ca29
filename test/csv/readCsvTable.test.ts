import { assignColumn } from '../../src/domain/csv/columnMapping';
import { MAX_CSV_ROW_COUNT, readCsvTable } from '../../src/domain/csv/readCsvTable';
import { describeTrades, HEADER, listSkipCodes, planLines, readTable } from './planText';

const ROW = '2024-01-15,buy,BTC,2,100,1,USD';
const TRADE = '2024-01-15 buy 2 BTC @ 100 + 1 USD';

test.each([',', ';', '\t', '|'])('reads cells separated by %j below a title', delimiter => {
  const rows = [HEADER, ROW].map(line => line.replaceAll(',', delimiter));
  expect(describeTrades(planLines(['\uFEFFBuys, sells, and more', '', ...rows]))).toEqual([TRADE]);
});

test('numbers rows by their first line, across quoted line breaks and empty lines', () => {
  const { value } = readCsvTable(`${HEADER},note\r\n${ROW},"one\r\ntwo"\r\n\r\n${ROW},`);
  expect(value.rows.map(({ line }) => line)).toEqual([2, 5]);
});

test('offers a header of unknown names for mapping', () => {
  const table = readTable(['Export', 'Päivä;Määrä;Hinta', '2024-01-15;2;100']);
  expect(table).toMatchObject({
    header: ['Päivä', 'Määrä', 'Hinta'],
    proposedMapping: [null, null, null],
  });
});

test.each([
  [' \n,,\n', { code: 'csvEmpty' }],
  [HEADER, { code: 'csvEmpty' }],
  [`${ROW}\n${ROW}`, { code: 'csvNoHeader' }],
  ['PK\u0003\u0004\0', { code: 'csvNotText' }],
  [`${HEADER}\n${ROW}\n"${ROW}\n${ROW}`, { code: 'csvMalformedQuotes', line: 3 }],
])('refuses %j', (text, failure) => {
  expect(readCsvTable(text).failure).toEqual(failure);
});

test('refuses more rows than the limit', () => {
  const text = `${HEADER}\n${'1\n'.repeat(MAX_CSV_ROW_COUNT + 1)}`;
  expect(readCsvTable(text).failure).toEqual({ code: 'csvTooManyRows' });
});

test('skips a row that an unquoted decimal comma has shifted', () => {
  const lines = [
    'date,symbol,quantity,price,fee,note',
    '2024-01-15,BTC,2,$100,1,',
    '2024-01-16,BTC,2,$100,50,1,',
  ];
  expect(listSkipCodes(planLines(lines))).toEqual(['3 columnCount']);
});

test('skips the rows of a second table with other columns', () => {
  const lines = [HEADER, ROW, 'date,side,symbol,price,quantity,fee,currency', ROW];
  expect(listSkipCodes(planLines(lines))).toEqual(['3 otherTable', '4 otherTable']);
});

test('continues below a repeated header', () => {
  expect(describeTrades(planLines([HEADER, ROW, HEADER, ROW]))).toEqual([TRADE, TRADE]);
});

test('finds a side column of an unknown name by its words', () => {
  const table = readTable([
    'Date,What,Symbol,Units,Price per unit (EUR)',
    '2024-01-15,Sold,BTC,2,100',
  ]);
  expect(table.proposedMapping).toEqual(['date', 'side', 'symbol', 'quantity', 'price']);
});

test('leaves a bare amount beside a price to the user', () => {
  const { questions } = planLines(['Date,Symbol,Amount,Price', '2024-01-15,BTC,50,$100']);
  expect(questions).toEqual([{ code: 'missingColumns', fields: ['quantity'] }]);
});

test('does not take a running total for the amount paid', () => {
  const table = readTable(['Date,Amount,BTC,Total,Total BTC', '2024-01-15,$50,0.001,$150,0.003']);
  expect(table.proposedMapping).toEqual(['date', null, 'quantity', null, null]);
});

test('assigning a field takes it from its previous column', () => {
  expect(assignColumn(['price', null], 1, 'price')).toEqual([null, 'price']);
});

test('several columns can be fees', () => {
  expect(assignColumn(['fee', null], 1, 'fee')).toEqual(['fee', 'fee']);
});

test('a row without figures does not end the table', () => {
  const lines = [`${HEADER},fee currency`, 'planned,buy,BTC,,,,USD,USD', `${ROW},USD`];
  expect(describeTrades(planLines(lines))).toEqual([TRADE]);
});
