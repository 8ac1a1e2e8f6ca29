import { createFormatter } from '../../src/i18n/formatter';

const english = createFormatter({ language: 'en', tag: 'en-US' }, false);

function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe.each([
  {
    language: 'en',
    tag: 'en-US',
    money: '$1,000,000,000,000.50',
    tinyPrice: '$0.00000003',
    compact: '$1.23T',
    date: 'Jan 1, 2025',
  },
  {
    language: 'en',
    tag: 'en-DE',
    money: 'US$1.000.000.000.000,50',
    tinyPrice: 'US$0,00000003',
    compact: 'US$1,23T',
    date: '1 Jan 2025',
  },
  {
    language: 'ja',
    tag: 'ja-JP',
    money: '$1,000,000,000,000.50',
    tinyPrice: '$0.00000003',
    compact: '$1.23兆',
    date: '2025年1月1日',
  },
  {
    language: 'zh-Hans',
    tag: 'zh-Hans-CN',
    money: 'US$1,000,000,000,000.50',
    tinyPrice: 'US$0.00000003',
    compact: 'US$1.23万亿',
    date: '2025年1月1日',
  },
  {
    language: 'zh-Hant',
    tag: 'zh-Hant-TW',
    money: 'US$1,000,000,000,000.50',
    tinyPrice: 'US$0.00000003',
    compact: 'US$1.23兆',
    date: '2025年1月1日',
  },
])('in $tag', ({ language, tag, money, tinyPrice, compact, date }) => {
  const formatter = createFormatter({ language, tag }, false);

  test('a trillion keeps its cents', () => {
    expect(normalizeSpaces(formatter.formatMoney('1000000000000.5'))).toBe(money);
  });

  test('a tiny price keeps its digits', () => {
    expect(normalizeSpaces(formatter.formatPrice('0.00000003'))).toBe(tinyPrice);
  });

  test('a compact amount uses the units of the language', () => {
    expect(normalizeSpaces(formatter.formatCompactMoney('1234000000000'))).toBe(compact);
  });

  test('a date is written in the order of the region', () => {
    expect(formatter.formatDate('2025-01-01')).toBe(date);
  });
});

test.each([
  ['0.005', '+$0.01'],
  ['-0.005', '−$0.01'],
  ['2.665', '+$2.67'],
  ['-0.004', '$0.00'],
  ['-0', '$0.00'],
  ['999999999999999999.99', '+$999,999,999,999,999,999.99'],
])('a gain of %s is shown as %s', (amount, expected) => {
  expect(english.formatGain(amount)).toBe(expected);
});

test.each([
  [9999, '+9,999.00%'],
  [9999.01, '>9,999%'],
  [-12000, '<−9,999%'],
  [1.005, '+1.01%'],
  [-0.001, '0.00%'],
])('%s percent is shown as %s', (percentage, expected) => {
  expect(english.formatPercent(percentage, { isSigned: true })).toBe(expected);
});

test.each([
  ['0.00004321', '0.00004321'],
  ['500000000000', '500,000,000,000'],
  ['0.0000000000123456', '0.00000000001235'],
])('a quantity of %s is shown as %s', (quantity, expected) => {
  expect(english.formatQuantity(quantity)).toBe(expected);
});

test('yen have no decimal places', () => {
  expect(english.formatMoney('1234.5', { currency: 'JPY' })).toBe('¥1,235');
});

test('a compact amount that rounds up moves to the next unit', () => {
  expect(english.formatCompactMoney('999500')).toBe('$1M');
});

test('hiding amounts leaves rates and percentages readable', () => {
  const { formatMoney, formatRate, formatPercent } = createFormatter(
    { language: 'en', tag: 'en-US' },
    true,
  );

  expect([formatMoney('5'), formatRate('1.1'), formatPercent(5)]).toEqual([
    '••••',
    '$1.1000',
    '5.00%',
  ]);
});
