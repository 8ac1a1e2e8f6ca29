import type { Trade } from './records';

type Dated = { date: string } | { tradeDate: string };

export function getDate(item: Dated): string {
  return 'tradeDate' in item ? item.tradeDate : item.date;
}

/** Compares by code unit, so the order is the same in every locale. */
export function compareText(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

export function compareDates(left: { date: string }, right: { date: string }): number {
  return compareText(left.date, right.date);
}

/** Orders by date, buys before sells, creation time, then id. */
export function compareTrades(left: Trade, right: Trade): number {
  return (
    compareText(left.tradeDate, right.tradeDate) ||
    compareText(left.side, right.side) ||
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.id, right.id)
  );
}

/** Counts, by binary search, the items dated on or before `date` in a list sorted by date. */
export function countThroughDate(items: readonly Dated[], date: string): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getDate(items[middle] as Dated) <= date) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the last item dated on or before `date` in a list sorted by date. */
export function findLatest<Item extends Dated>(
  items: readonly Item[],
  date: string,
): Item | undefined {
  const count = countThroughDate(items, date);
  return count > 0 ? items[count - 1] : undefined;
}

/** Returns the length of the longest common prefix of two lists. */
export function countCommonPrefix<Item>(
  left: readonly Item[],
  right: readonly Item[],
  isEqual: (leftItem: Item, rightItem: Item) => boolean = Object.is,
): number {
  const limit = Math.min(left.length, right.length);
  let count = 0;
  while (count < limit && isEqual(left[count] as Item, right[count] as Item)) count++;
  return count;
}

/** Returns `items` in order. Hermes takes O(n log n) even on sorted input, which this skips. */
export function toSortedList<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): readonly Item[] {
  const isSorted = items.every(
    (item, index) => index === 0 || compare(items[index - 1] as Item, item) <= 0,
  );
  return isSorted ? items : [...items].sort(compare);
}
