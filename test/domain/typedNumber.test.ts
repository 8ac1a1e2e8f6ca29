import fc from 'fast-check';
import { Decimal } from '../../src/domain/decimal';
import { decimalSchema } from '../../src/domain/fieldSchemas';
import { createTypedNumberSchema, toTypedNumber } from '../../src/domain/typedNumber';

const RUN_OPTIONS = { seed: 20250615, numRuns: 2000 };
const separators = fc.constantFrom('.', ',', '٫');

/** Returns the decimal that `text` means, or the code of its error. */
function readTypedText(text, regionSeparator) {
  const parsed = createTypedNumberSchema(decimalSchema, regionSeparator).safeParse(text);
  return parsed.data ?? parsed.error.issues[0].message;
}

test.each([
  [',', '0,25', '0.25'],
  [',', '2.500,75', '2500.75'],
  ['.', '$2,500.75', '2500.75'],
  ['.', '0,25', '0.25'],
  [',', '0.25', '0.25'],
  ['.', '0,250', '0.250'],
  ['.', '1,234', '1234'],
  [',', '1,234', '1.234'],
  ['.', '1.234', '1.234'],
  [',', '1.234', '1234'],
  [',', '1 234,5 €', '1234.5'],
  ['.', '1’234.5', '1234.5'],
  ['.', '12,34,567', '1234567'],
  ['.', '.5', '0.5'],
  [',', '5,', '5'],
  ['.', '１２．５', '12.5'],
  ['٫', '١٢٫٥', '12.5'],
  ['٫', '۹۰۷', '907'],
])('with the separator “%s”, “%s” reads as %s', (regionSeparator, text, expected) => {
  expect(readTypedText(text, regionSeparator)).toBe(expected);
});

test.each([
  ['', 'required'],
  ['.', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['1,23.45', 'notNumber'],
  ['0x10', 'notNumber'],
  ['−5', 'negative'],
  ['1234567890123456789', 'tooManyDigits'],
])('“%s” is refused as %s', (text, expected) => {
  expect(readTypedText(text, '.')).toBe(expected);
});

test('any typed text gives a storable decimal or a specific error', () => {
  const keypadText = fc.string({ unit: fc.constantFrom(...'0019.,٫٥-+e$ '), maxLength: 24 });
  const texts = fc.oneof(keypadText, fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(texts, separators, (text, regionSeparator) => {
      expect(readTypedText(text, regionSeparator)).toMatch(
        /^(\d{1,18}(\.\d{1,100})?|required|notNumber|negative|tooManyDigits)$/,
      );
    }),
    RUN_OPTIONS,
  );
});

test('prefilled text reads back as exactly the same value', () => {
  const decimals = fc
    .tuple(fc.oneof(fc.bigInt(0n, 999_999n), fc.bigInt(0n, 10n ** 18n - 1n)), fc.nat(12))
    .map(([digits, decimalPlaces]) =>
      new Decimal(String(digits)).shiftedBy(-decimalPlaces).toFixed(),
    );

  fc.assert(
    fc.property(decimals, separators, (value, regionSeparator) => {
      expect(readTypedText(toTypedNumber(value, regionSeparator), regionSeparator)).toBe(value);
    }),
    RUN_OPTIONS,
  );
});
