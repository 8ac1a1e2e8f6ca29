import { stampRecord } from '../../src/domain/records';
import { getRecordSchemas, parseWithSchema } from '../../src/domain/recordSchemas';
import { createAsset, createBuy, createPlan, createSplit } from '../support/records';

const RECORDS = {
  assets: createAsset(),
  trades: createBuy('2025-01-01', 1, 100),
  splits: createSplit('2025-01-01', 2, 1),
  plans: createPlan('2025-01-01', 'weekly'),
};

function parseField(kind, field, value) {
  const schema = getRecordSchemas('2025-06-15')[kind];
  return parseWithSchema(schema, { ...RECORDS[kind], [field]: value });
}

it.each([
  ['trades', 'quantity', undefined, 'required'],
  ['trades', 'quantity', '0.00', 'notPositive'],
  ['trades', 'quantity', '0x10', 'notNumber'],
  ['trades', 'quantity', 'Infinity', 'notNumber'],
  ['trades', 'quantity', '1000000000000000000', 'tooManyDigits'],
  ['trades', 'quantity', '1e-101', 'tooManyDigits'],
  ['trades', 'quantity', '1e999999999', 'tooManyDigits'],
  ['trades', 'fee', '-1', 'negative'],
  ['trades', 'usdRate', '1.1', 'invalid'],
  ['trades', 'tradeDate', '1949-12-31', 'dateTooEarly'],
  ['trades', 'tradeDate', '2025-06-16', 'dateInFuture'],
  ['trades', 'tradeDate', '2025-02-30', 'invalidDate'],
  ['trades', 'createdAt', '9999-12-31T23:00:00-10:00', 'invalidDate'],
  ['trades', 'currency', 'GBp', 'invalidCurrency'],
  ['trades', 'id', '__proto__', 'invalidId'],
  ['assets', 'name', '  ', 'required'],
  ['assets', 'isLiability', true, 'invalid'],
  ['assets', 'customType', 'cash', 'invalid'],
  ['splits', 'denominator', 0, 'invalidSplitTerm'],
  ['splits', 'numerator', 1.5, 'invalidSplitTerm'],
  ['plans', 'dueFromDate', '9999-12-31', 'dateInFuture'],
])('refuses %s with %s %j as %s', (kind, field, value, reason) => {
  expect(parseField(kind, field, value).failure).toEqual({ code: 'invalidField', field, reason });
});

it.each([
  ['assets', 'name', 80, 'nameTooLong'],
  ['trades', 'note', 1000, 'noteTooLong'],
])('limits %s %s to %i characters', (kind, field, maxLength, reason) => {
  expect(parseField(kind, field, 'x'.repeat(maxLength)).ok).toBe(true);
  expect(parseField(kind, field, 'x'.repeat(maxLength + 1)).failure.reason).toBe(reason);
});

it.each([
  ['quantity', 1e-8, '0.00000001'],
  ['quantity', '.5', '0.5'],
  ['fee', '-0', '0'],
  ['note', '  ', null],
  ['note', 'Cut 🚀\ud83d', 'Cut 🚀\ufffd'],
  ['deleted', undefined, false],
  ['createdAt', '2025-01-01T02:00:00+02:00', '2025-01-01T00:00:00.000Z'],
])('normalizes %s %j to %j', (field, value, expected) => {
  expect(parseField('trades', field, value).value[field]).toBe(expected);
});

it('stamps an edit after the version it replaces when the clock is behind', () => {
  const stored = createAsset({ updatedAt: '2025-06-15T10:00:00.000Z' });
  const { updatedAt } = stampRecord(stored, '2025-06-15T09:00:00.000Z', stored);
  expect(updatedAt).toBe('2025-06-15T10:00:00.001Z');
});
