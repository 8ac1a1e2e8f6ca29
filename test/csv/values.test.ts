import { describeTrades, HEADER, planLines } from './planText';

function planPrices(prices, choices) {
  const rows = prices.map(price => `2024-01-15,buy,BTC,1,"${price}",0,USD`);
  return planLines([HEADER, ...rows], choices);
}

function planDates(dates, choices) {
  return planLines([HEADER, ...dates.map(date => `"${date}",buy,BTC,1,10,0,USD`)], choices);
}

const listPrices = ({ trades }) => trades.map(({ unitPrice }) => unitPrice);
const listDates = ({ trades }) => trades.map(({ tradeDate }) => tradeDate);

describe('numbers', () => {
  test.each([
    ['0,25', '0.25'],
    ['2.500,75', '2500.75'],
    ['$2,500.75', '2500.75'],
    ['2\u202f500,75 USD', '2500.75'],
    ['2’500.75', '2500.75'],
    ['1,23,456.5', '123456.5'],
    ['2.13232E-03', '0.00213232'],
    ['１２．５', '12.5'],
    ['100,-', '100'],
    ['.5', '0.5'],
  ])('reads %s as %s', (text, expected) => {
    expect(listPrices(planPrices([text]))).toEqual([expected]);
  });

  test.each(['1.5k', '1,2,3', '#VALUE!', '1e999', '(5)', '5%'])('skips the price %s', text => {
    expect(planPrices([text]).skippedRows).toMatchObject([
      { line: 2, reason: { code: 'invalidValue', field: 'price' } },
    ]);
  });

  test('another cell decides an ambiguous number', () => {
    expect(listPrices(planPrices(['1.250', '0,5']))).toEqual(['1250', '0.5']);
  });

  test.each([[['1,250']], [['1,250', '0,5', '0.5']]])('asks for the style of %j', prices => {
    expect(planPrices(prices).questions).toEqual([
      { code: 'numberStyle', line: 2, value: '1,250' },
    ]);
  });

  test('uses the chosen style', () => {
    expect(listPrices(planPrices(['1,250'], { numberStyle: 'decimalComma' }))).toEqual(['1.25']);
  });
});

describe('dates', () => {
  test.each([
    '07-Mar-24',
    'Thu, March 7th, 2024 9:15 PM',
    '7. März 2024',
    '2024年3月7日',
    '2024/3/7',
    '20240307',
    '2024-03-07T23:59:00-08:00',
  ])('reads %s', text => {
    expect(listDates(planDates([text]))).toEqual(['2024-03-07']);
  });

  test('a day above 12 decides the order of the column', () => {
    expect(listDates(planDates(['04/05/24', '19/05/24']))).toEqual(['2024-05-04', '2024-05-19']);
  });

  test('asks when both orders are possible', () => {
    const options = [
      { order: 'dayFirst', date: '2024-05-04' },
      { order: 'monthFirst', date: '2024-04-05' },
    ];
    expect(planDates(['04/05/24']).questions).toEqual([
      { code: 'dateOrder', line: 2, value: '04/05/24', options },
    ]);
  });

  test('uses the chosen order', () => {
    expect(listDates(planDates(['04/05/24'], { dateOrder: 'monthFirst' }))).toEqual(['2024-04-05']);
  });

  test('asks when only a leading two-digit year sorts the rows', () => {
    const [question] = planDates(['23/03/20', '23/05/02', '24/04/15']).questions;
    expect(question.options.map(({ date }) => date)).toEqual(['2020-03-23', '2023-03-20']);
  });

  test.each([
    ['2024-02-30', 'invalidDate'],
    ['1949-12-31', 'dateTooEarly'],
    ['2025-06-23', 'dateInFuture'],
  ])('skips %s as %s', (value, reason) => {
    expect(planDates([value]).skippedRows).toEqual([
      { line: 2, reason: { code: 'invalidValue', field: 'date', value, reason } },
    ]);
  });
});

describe('currencies', () => {
  test.each(['GBX', 'GBp'])('converts a price in %s to pounds', currency => {
    const preview = planLines([HEADER, `2024-01-15,buy,ACME,40,250,0,${currency}`]);
    expect(describeTrades(preview)).toEqual(['2024-01-15 buy 40 ACME @ 2.5 + 0 GBP']);
  });

  test.each(['100', '¥100', '100 kr'])('asks for the currency of %s', value => {
    const { questions } = planLines(['date,symbol,quantity,price', `2024-01-15,BTC,1,${value}`]);
    expect(questions).toEqual([{ code: 'currency', line: 2, value }]);
  });

  test('a dollar sign follows the chosen dollar currency', () => {
    const lines = ['date,symbol,quantity,price', '2024-01-15,BTC,1,$100'];
    expect(planLines(lines, { currency: 'CAD' }).trades[0].currency).toBe('CAD');
  });

  test('reads a code in full-width letters', () => {
    expect(planLines([HEADER, '2024-01-15,buy,BTC,1,10,0,ＥＵＲ']).trades[0].currency).toBe('EUR');
  });
});

describe('personal spreadsheets', () => {
  test.each([
    ['Date,Amount paid,BTC bought', '2024-01-15,$50,0.00125', '0.00125 BTC @ 40000 + 0 USD'],
    ['Date,EUR,Sats', '2024-01-15,50,125000', '0.00125 BTC @ 40000 + 0 EUR'],
    ['Date,Amount paid,Bitcoin price', '2024-01-15,£50,40000', '0.00125 BTC @ 40000 + 0 GBP'],
    ['購入日,購入金額（円）,購入量（BTC）', '2024/1/15,10000,0.002', '0.002 BTC @ 5000000 + 0 JPY'],
    [
      '約定日,売買,銘柄コード,数量,単価,手数料',
      '2024/1/15,買付,7203,100株,2800円,55',
      '100 7203 @ 2800 + 55 JPY',
    ],
    [
      '成交日期,买卖,证券代码,成交数量,成交价格,币种',
      '20240115,买入,510300,100,3.25,人民币',
      '100 510300 @ 3.25 + 0 CNY',
    ],
    [
      'Date;Sens;Symbole;Quantité;Prix;Frais',
      '15/01/2024;Achat;ACME;3;10,5 €;1',
      '3 ACME @ 10.5 + 1 EUR',
    ],
  ])('reads %s', (header, row, expected) => {
    expect(describeTrades(planLines([header, row]))).toEqual([`2024-01-15 buy ${expected}`]);
  });
});
