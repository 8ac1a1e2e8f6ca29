import { listAxisTicks, sampleIndexes } from '../../src/domain/chartSeries';

test('sampling keeps a one-day peak and a one-day trough', () => {
  const values = new Array(10_000).fill(5);
  values[1234] = 9;
  values[1236] = 1;

  expect(sampleIndexes(values, 2)).toEqual([0, 1234, 1236, 5000, 9999]);
});

test('sampling returns at most two points a bucket', () => {
  const values = Array.from({ length: 10_000 }, (_, index) => index);

  expect(sampleIndexes(values, 100)).toHaveLength(200);
});

test('sampling keeps every day of a short series', () => {
  expect(sampleIndexes([3, NaN, 2], 100)).toEqual([0, 1, 2]);
});

test.each([
  [0, 1000, [500, 1000]],
  [-35, 35, [-20, 0, 20]],
  [0.00000001, 0.00000004, [0.00000002, 0.00000003, 0.00000004]],
])('the axis from %s to %s has round ticks', (min, max, expected) => {
  expect(listAxisTicks(min, max)).toEqual(expected);
});
