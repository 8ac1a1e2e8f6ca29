import { addMonths, countDaysBetween } from './dates';
import type { Snapshot } from './snapshots';

/** Two lines with one value a day from `startDate`. NaN is a day without a value. */
export type DailySeries = {
  startDate: string;
  values: readonly number[];
  baseline: readonly number[];
};

export const CHART_RANGE_MONTHS = { oneMonth: 1, sixMonths: 6, oneYear: 12, all: null } as const;
export type ChartRange = keyof typeof CHART_RANGE_MONTHS;

export function selectRange(
  snapshots: readonly Snapshot[],
  range: ChartRange,
): readonly Snapshot[] {
  const monthCount = CHART_RANGE_MONTHS[range];
  const lastDate = snapshots.at(-1)?.date;
  if (monthCount === null || lastDate === undefined) return snapshots;
  return snapshots.slice(-countDaysBetween(addMonths(lastDate, -monthCount), lastDate) - 1);
}

export function createEquitySeries(snapshots: readonly Snapshot[]): DailySeries {
  return {
    startDate: snapshots[0]?.date ?? '',
    values: snapshots.map(snapshot => Number(snapshot.totalValueUsd)),
    baseline: snapshots.map(snapshot => Number(snapshot.netContributionUsd)),
  };
}

/** Picks the first and last index, and the lowest and highest of each of `bucketCount` buckets. */
export function sampleIndexes(values: readonly number[], bucketCount: number): number[] {
  const indexes = new Set([0]);
  const bucketSize = Math.ceil(values.length / bucketCount);
  for (let start = 0; start < values.length; start += bucketSize) {
    let [lowIndex, highIndex, low, high] = [start, start, Infinity, -Infinity];
    values.slice(start, start + bucketSize).forEach((value, offset) => {
      if (value < low) [lowIndex, low] = [start + offset, value];
      if (value > high) [highIndex, high] = [start + offset, value];
    });
    indexes.add(Math.min(lowIndex, highIndex)).add(Math.max(lowIndex, highIndex));
  }
  return [...indexes.add(values.length - 1)];
}

/** Lists up to four round values between `min` and `max`, for grid lines. */
export function listAxisTicks(min: number, max: number): number[] {
  const roughStep = (max - min) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= roughStep) ?? 10);
  const firstMultiple = Math.floor(min / step) + 1;
  return [0, 1, 2, 3]
    .map(index => Number(((firstMultiple + index) * step).toPrecision(12)))
    .filter(tick => tick <= max);
}
