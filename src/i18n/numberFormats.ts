import memoize from 'lodash-es/memoize';
import { USD } from '../domain/currencies';
import { Decimal, type DecimalValue } from '../domain/decimal';
import type { Language } from '../services/preferences';
import type { Locale } from './locale';

export const HIDDEN_AMOUNT = '••••';
const MINUS = '−';
const MAX_PERCENT = 9999;
const RATE_DECIMAL_PLACES = 4;
const QUANTITY_DECIMAL_PLACES = 8;
/** Keeps a tiny price or quantity, such as 0.00000003, from rounding to zero. */
const MIN_SIGNIFICANT_DIGITS = 4;

/** Powers of ten with their abbreviations, largest first. */
const COMPACT_UNITS: Record<Language, readonly [exponent: number, unit: string][]> = {
  en: [
    [12, 'T'],
    [9, 'B'],
    [6, 'M'],
    [3, 'K'],
  ],
  'zh-Hans': [
    [12, '万亿'],
    [8, '亿'],
    [4, '万'],
  ],
  'zh-Hant': [
    [12, '兆'],
    [8, '億'],
    [4, '萬'],
  ],
  ja: [
    [12, '兆'],
    [8, '億'],
    [4, '万'],
  ],
};

type MoneyOptions = { currency?: string; isSigned?: boolean; decimalPlaces?: number };

function getSignificantPlaces(value: Decimal, minPlaces: number): number {
  return Math.max(minPlaces, MIN_SIGNIFICANT_DIGITS - 1 - (value.e ?? 0));
}

function getSign(rounded: Decimal, isSigned: boolean): string {
  if (rounded.isZero()) return '';
  return rounded.isNegative() ? MINUS : isSigned ? '+' : '';
}

/**
 * Formats exact decimals. `Intl` supplies only separators and currency symbols, because Hermes
 * converts its argument to a double and rounds half to even.
 */
export function createNumberFormats({ language, tag }: Locale, areAmountsHidden: boolean) {
  const [, groupSeparator = ',', decimalSeparator = '.'] =
    /(\D)567(\D)5/.exec(new Intl.NumberFormat(tag).format(1234567.5)) ?? [];

  const getCurrencyPattern = memoize((currency: string) => {
    const sample = new Intl.NumberFormat(tag, { style: 'currency', currency }).format(1);
    const [, prefix = `${currency} `, zeros = '', suffix = ''] =
      /^(\D*)1(?:\D(0+))?(\D*)$/.exec(sample) ?? [];
    return { prefix, suffix, decimalPlaces: zeros.length };
  });

  function formatDigits(value: Decimal, minPlaces = 0): string {
    const [whole = '', fraction = ''] = value.abs().toFixed().split('.');
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const padded = fraction.padEnd(minPlaces, '0');
    return padded ? grouped + decimalSeparator + padded : grouped;
  }

  function addCurrency(digits: string, currency: string): string {
    const { prefix, suffix } = getCurrencyPattern(currency);
    return prefix + digits + suffix;
  }

  function formatMoney(amount: DecimalValue, options: MoneyOptions = {}): string {
    const {
      currency = USD,
      isSigned = false,
      decimalPlaces = getCurrencyPattern(currency).decimalPlaces,
    } = options;
    const rounded = new Decimal(amount).decimalPlaces(decimalPlaces);
    return getSign(rounded, isSigned) + addCurrency(formatDigits(rounded, decimalPlaces), currency);
  }

  /** Shows the currency's usual places, and more for a small price. */
  function formatPrice(price: DecimalValue, currency = USD): string {
    const value = new Decimal(price);
    const { decimalPlaces } = getCurrencyPattern(currency);
    const rounded = value.decimalPlaces(getSignificantPlaces(value, decimalPlaces));
    return getSign(rounded, false) + addCurrency(formatDigits(rounded, decimalPlaces), currency);
  }

  function formatCompactMoney(amount: DecimalValue, currency = USD): string {
    const value = new Decimal(amount).precision(3);
    const [exponent, unit] = COMPACT_UNITS[language].find(([power]) => (value.e ?? 0) >= power) ?? [
      0,
      '',
    ];
    return (
      getSign(value, false) + addCurrency(formatDigits(value.shiftedBy(-exponent)) + unit, currency)
    );
  }

  /** Shows up to eight decimal places, and more for a tiny value. */
  function formatFraction(fraction: DecimalValue, minPlaces: number): string {
    const value = new Decimal(fraction);
    return formatDigits(
      value.decimalPlaces(getSignificantPlaces(value, QUANTITY_DECIMAL_PLACES)),
      minPlaces,
    );
  }

  function formatPercent(percentage: number, { isSigned = false, decimalPlaces = 2 } = {}): string {
    if (Math.abs(percentage) > MAX_PERCENT) {
      return `${percentage > 0 ? '>' : `<${MINUS}`}${formatDigits(new Decimal(MAX_PERCENT))}%`;
    }
    const rounded = new Decimal(String(percentage)).decimalPlaces(decimalPlaces);
    return `${getSign(rounded, isSigned)}${formatDigits(rounded, decimalPlaces)}%`;
  }

  function maskIfHidden<Parameters extends unknown[]>(
    format: (...parameters: Parameters) => string,
  ) {
    return areAmountsHidden ? (): string => HIDDEN_AMOUNT : format;
  }

  return {
    decimalSeparator,
    formatMoney: maskIfHidden(formatMoney),
    formatGain: maskIfHidden((amount: DecimalValue) => formatMoney(amount, { isSigned: true })),
    formatPrice: maskIfHidden(formatPrice),
    formatCompactMoney: maskIfHidden(formatCompactMoney),
    formatQuantity: maskIfHidden((quantity: DecimalValue) => formatFraction(quantity, 0)),
    formatExactQuantity: maskIfHidden((quantity: DecimalValue) =>
      formatDigits(new Decimal(quantity)),
    ),
    formatRate: (usdPerUnit: DecimalValue) =>
      addCurrency(formatFraction(usdPerUnit, RATE_DECIMAL_PLACES), USD),
    formatCount: (count: number) => formatDigits(new Decimal(count)),
    formatPercent,
    /** Hermes has no `DisplayNames`, so the name is taken from a formatted amount. */
    formatCurrencyName: memoize((currency: string) => {
      const options = {
        currency,
        currencyDisplay: 'name',
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      } as const;
      const name = new Intl.NumberFormat(tag, { style: 'currency', ...options })
        .format(1)
        .replace('1', '')
        .trim();
      return name.charAt(0).toUpperCase() + name.slice(1);
    }),
  };
}
