import { Decimal } from '../decimal';
import type { NumberStyle } from './csvTypes';

/** A numeric cell. Each style holds the unsigned plain decimal, or null if it cannot read the cell. */
type NumberText = Record<NumberStyle, string | null> & {
  isNegative: boolean;
  /** The sign, code or word beside the digits. */
  unitText: string;
};

const MAX_TEXT_LENGTH = 200;
/** Excludes `1.234`, in which the point may group thousands. */
const UNAMBIGUOUS_PLAIN_NUMBER = /^(?![1-9]\d{0,2}\.\d{3}$)\d+(\.\d+)?$/;
const DECORATED_NUMBER = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)(?:e([+-]?\d{1,3}))?\.?(\D*)$/i;
const STYLE_PATTERNS: Record<NumberStyle, RegExp> = {
  decimalPoint: /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  decimalComma: /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};
const SIGNS_AND_PADDING = /[-+()▲△\s'"=]/g;

/** Removes leading and trailing zeros from an unsigned plain decimal. */
export function trimZeros(decimal: string): string {
  const trimmed = decimal.startsWith('0') ? decimal.replace(/^0+(?=\d)/, '') : decimal;
  return trimmed.endsWith('0') && trimmed.includes('.') ? trimmed.replace(/\.?0+$/, '') : trimmed;
}

export function shiftDecimal(decimal: string, exponent: number): string {
  return exponent === 0 ? decimal : new Decimal(decimal).shiftedBy(exponent).toFixed();
}

/** Tests for an empty cell or a placeholder for one. */
export function isBlankNumber(text: string): boolean {
  return text === '' || /^([$€£¥]? {0,20}[-–—]{1,3} ?€?|n\/?a|null|none)$/i.test(text);
}

function readDigits(digits: string, exponent: string | undefined, style: NumberStyle) {
  const match = STYLE_PATTERNS[style].exec(digits);
  if (!match) return null;
  const [, groupedInteger = '', fraction] = match;
  const integer = groupedInteger.replace(/\D/g, '');
  if (exponent !== undefined && integer !== groupedInteger) return null;
  const decimal = trimZeros(`${integer || '0'}${fraction ? `.${fraction}` : ''}`);
  return shiftDecimal(decimal, Number(exponent ?? 0));
}

function normalizeNumberText(text: string): string {
  if (/^[\d$,.()-]*[\d)]$/.test(text)) return text;
  return (
    text
      .normalize('NFKC')
      .replace(/[−–]/g, '-')
      .replaceAll('’', "'")
      // Removes the point of `kr.` and the dash that stands for zero cents in `100,-`.
      .replace(/\b(kr|fr)\.|[.,]--?(?=\D*$)/gi, '$1')
  );
}

/** Reads signs, parentheses, units, grouping and exponents. Returns null for other text. */
export function parseNumberText(text: string): NumberText | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (UNAMBIGUOUS_PLAIN_NUMBER.test(text)) {
    const decimal = trimZeros(text);
    const decimalComma = text.includes('.') ? null : decimal;
    return { decimalPoint: decimal, decimalComma, isNegative: false, unitText: '' };
  }
  const match = DECORATED_NUMBER.exec(normalizeNumberText(text));
  if (!match) return null;
  const [, prefix = '', digits = '', exponent, suffix = ''] = match;
  const decimalPoint = readDigits(digits, exponent, 'decimalPoint');
  const decimalComma = readDigits(digits, exponent, 'decimalComma');
  const prefixUnit = prefix.replace(SIGNS_AND_PADDING, '');
  const suffixUnit = suffix.replace(SIGNS_AND_PADDING, '');
  if (decimalPoint === null && decimalComma === null) return null;
  return {
    decimalPoint,
    decimalComma,
    isNegative: /[-(▲△]/.test(prefix) || suffix.includes('-'),
    unitText: suffixUnit || prefixUnit,
  };
}

/** Returns the style of the cells that only one style can read; null if none does or they differ. */
export function detectNumberStyle(texts: readonly string[]): NumberStyle | null {
  const styles = new Set<NumberStyle>();
  for (const text of texts) {
    const number = parseNumberText(text);
    if (number?.decimalComma === null) styles.add('decimalPoint');
    if (number?.decimalPoint === null) styles.add('decimalComma');
  }
  const [style = null] = styles;
  return styles.size === 1 ? style : null;
}
