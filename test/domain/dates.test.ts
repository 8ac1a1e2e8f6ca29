import { addDays, addMonths, countDaysBetween, isValidDate } from '../../src/domain/dates';

it.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2025-01-01', -1, '2024-12-31'],
  ['1950-01-01', 365, '1951-01-01'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it.each([
  ['2024-01-31', 1, '2024-02-29'],
  ['2025-01-31', 1, '2025-02-28'],
  ['2025-01-15', -13, '2023-12-15'],
])('%s plus %i months is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it('counts 366 days in a leap year', () => {
  expect(countDaysBetween('2024-01-01', '2025-01-01')).toBe(366);
});

it.each([
  ['2024-02-29', true],
  ['2025-02-29', false],
  ['2025-04-31', false],
  ['2025-13-01', false],
  ['2025-1-1', false],
  ['2025-01-01T00:00', false],
])('%s is a valid date: %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});
