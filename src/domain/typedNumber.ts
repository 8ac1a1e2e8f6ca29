import { z } from 'zod';
import { Decimal, type DecimalValue } from './decimal';

const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;
/** Arabic and Persian digits, which the keypads of those regions type. */
const REGIONAL_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066B';

/** In both ranges of `REGIONAL_DIGITS`, the last hexadecimal digit of the code is the value. */
function toAsciiDigit(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

/**
 * Rewrites a typed or pasted number with a period and no grouping. Either separator is read as the
 * decimal one, except that "1,234" and "1.234" follow `regionSeparator`. Text that is not a number
 * comes back in a form that `decimalSchema` rejects.
 */
function normalizeTypedNumber(text: string, regionSeparator: string): string {
  const compact = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/^[$€£¥₩₹]|[$€£¥₩₹]$/, '')
    .replace('−', '-')
    .replace(REGIONAL_DIGITS, toAsciiDigit);
  if (compact.includes(ARABIC_DECIMAL_SEPARATOR))
    return compact.replace(ARABIC_DECIMAL_SEPARATOR, '.');
  const separators = compact.match(/[.,]/g) ?? [];
  const lastSeparator = separators.at(-1);
  if (lastSeparator === undefined) return compact;

  const isUniform = separators.every(separator => separator === lastSeparator);
  const mayBeGrouping = separators.length > 1 || lastSeparator !== regionSeparator;
  if (isUniform && mayBeGrouping && GROUPED_INTEGER.test(compact))
    return compact.replaceAll(lastSeparator, '');

  const decimalIndex = compact.lastIndexOf(lastSeparator);
  const whole = compact.slice(0, decimalIndex);
  const isGrouped = !whole.includes(lastSeparator) && GROUPED_INTEGER.test(whole);
  return `${isGrouped ? whole.replace(/[.,]/g, '') : whole}.${compact.slice(decimalIndex + 1)}`;
}

/** Returns `value` as it would be typed, for prefilling a field. */
export function toTypedNumber(value: DecimalValue, regionSeparator: string): string {
  return new Decimal(value).toFixed().replace('.', regionSeparator);
}

/** Reads typed text with `schema`. An empty field is read as `emptyValue`. */
export function createTypedNumberSchema(
  schema: z.ZodType<string, string | number>,
  regionSeparator: string,
  emptyValue = '',
) {
  return z
    .string()
    .transform((text): string | number => normalizeTypedNumber(text, regionSeparator) || emptyValue)
    .pipe(schema);
}
