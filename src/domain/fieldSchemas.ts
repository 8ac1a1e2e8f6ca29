import { z } from 'zod';
import { isCurrencyCode } from './currencies';
import { isValidDate } from './dates';
import { Decimal, isAboveZero } from './decimal';
import {
  MAX_DATE,
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SPLIT_TERM,
  MIN_DATE,
} from './limits';

/** The message of every schema issue is one of these codes. */
const FIELD_ERRORS = [
  'invalid',
  'required',
  'notNumber',
  'negative',
  'notPositive',
  'tooManyDigits',
  'nameTooLong',
  'noteTooLong',
  'invalidDate',
  'dateTooEarly',
  'dateInFuture',
  'invalidId',
  'invalidCurrency',
  'invalidSplitTerm',
  'splitChangesNothing',
  'feeExceedsAmount',
  'duplicate',
  'unknownAsset',
] as const;
export type FieldError = (typeof FIELD_ERRORS)[number];

/** Maps a schema issue's message to its code; zod's own messages become `invalid`. */
export function toFieldError(message: string | undefined): FieldError {
  return FIELD_ERRORS.find(code => code === message) ?? 'invalid';
}

const STORED_DECIMAL = new RegExp(
  `^\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${MAX_DECIMAL_PLACES}})?$`,
);
const ANY_DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_DECIMAL_TEXT_LENGTH = 200;
const STORED_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

function findDecimalError(text: string): FieldError | null {
  if (text === '') return 'required';
  if (!ANY_DECIMAL.test(text)) return 'notNumber';
  if (text.length > MAX_DECIMAL_TEXT_LENGTH || /e[+-]?0*[1-9]\d{3}/i.test(text))
    return 'tooManyDigits';
  const value = new Decimal(text);
  if (value.lt(0)) return 'negative';
  return STORED_DECIMAL.test(value.toFixed()) ? null : 'tooManyDigits';
}

function getMissingOr(code: FieldError) {
  return { error: (issue: { input?: unknown }) => (issue.input === undefined ? 'required' : code) };
}

/** Accepts a decimal string or a JSON number that is at least zero; outputs a plain string. */
export const decimalSchema = z
  .union([z.string(), z.number()], getMissingOr('notNumber'))
  .transform((input, context) => {
    const text = String(input);
    if (STORED_DECIMAL.test(text)) return text;
    const error = findDecimalError(text);
    if (error === null) return new Decimal(text).toFixed();
    context.issues.push({ code: 'custom', message: error, input });
    return z.NEVER;
  });

export const positiveDecimalSchema = decimalSchema.refine(isAboveZero, 'notPositive');

/** Ids become CloudKit record names, which are ASCII and cannot start with an underscore. */
export const idSchema = z
  .string(getMissingOr('invalidId'))
  .regex(/^[A-Za-z0-9][\w-]{0,79}$/, 'invalidId');

export const currencySchema = z
  .string(getMissingOr('invalidCurrency'))
  .refine(isCurrencyCode, 'invalidCurrency');

/** Outputs UTC with milliseconds, so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, ...getMissingOr('invalidDate') })
  .transform(text =>
    text.length === STORED_TIMESTAMP_LENGTH && text.endsWith('Z')
      ? text
      : new Date(text).toISOString(),
  )
  // A year outside 0000 to 9999 is written with a sign, which sorts before every digit.
  .refine(timestamp => timestamp >= '0000' && timestamp < MAX_DATE, 'invalidDate');

/** Half of an emoji, left by a truncated text, has no UTF-8 form for SQLite to store. */
function replaceLoneSurrogates(text: string): string {
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, match =>
    match.length === 2 ? match : '\uFFFD',
  );
}

export const nameSchema = z
  .string(getMissingOr('invalid'))
  .trim()
  .overwrite(replaceLoneSurrogates)
  .min(1, 'required')
  .max(MAX_NAME_LENGTH, 'nameTooLong');

function createOptionalTextSchema(maxLength: number, error: FieldError) {
  return z
    .string()
    .trim()
    .overwrite(replaceLoneSurrogates)
    .max(maxLength, error)
    .nullish()
    .transform(text => text || null);
}

export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH, 'nameTooLong');
export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH, 'noteTooLong');

export const splitTermSchema = z
  .union([z.number(), z.string()], getMissingOr('invalidSplitTerm'))
  .transform(Number)
  .refine(
    term => Number.isInteger(term) && term >= 1 && term <= MAX_SPLIT_TERM,
    'invalidSplitTerm',
  );

export function createDateSchema(maxDate: string) {
  return z
    .string(getMissingOr('invalidDate'))
    .refine(isValidDate, 'invalidDate')
    .refine(date => date >= MIN_DATE, 'dateTooEarly')
    .refine(date => date <= maxDate, 'dateInFuture');
}

export const anyDateSchema = createDateSchema(MAX_DATE);
