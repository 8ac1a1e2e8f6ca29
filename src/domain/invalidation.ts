import { getEarlierDate } from './dates';
import type { Holding } from './holding';
import { countCommonPrefix, getDate } from './ordering';
import type { KnownRate, RateHistory } from './rates';
import { isCash, type Asset } from './records';

type ValuationInputs = { holdings: ReadonlyMap<string, Holding>; rates: RateHistory };

/** Lists the date of each list's first item that the other list does not have at that index. */
function listDivergenceDates<Item extends Parameters<typeof getDate>[0]>(
  previous: readonly Item[],
  next: readonly Item[],
  isEqual?: (left: Item, right: Item) => boolean,
): string[] {
  const index = countCommonPrefix(previous, next, isEqual);
  return [previous[index], next[index]].flatMap(item => (item ? [getDate(item)] : []));
}

function listFirstTradeDates(holdings: readonly (Holding | undefined)[]): string[] {
  return holdings.flatMap(holding => holding?.trades[0]?.tradeDate ?? []);
}

function isValuedAlike(left: Asset, right: Asset): boolean {
  return (
    left.currency === right.currency &&
    left.isLiability === right.isLiability &&
    isCash(left) === isCash(right)
  );
}

function listHoldingChangeDates(
  previous: Holding | undefined,
  next: Holding | undefined,
): string[] {
  if (previous === next) return [];
  if (!previous || !next || !isValuedAlike(previous.asset, next.asset))
    return listFirstTradeDates([previous, next]);
  return [
    ...listDivergenceDates(previous.events, next.events),
    ...listDivergenceDates(previous.prices, next.prices),
  ];
}

function isSameRate(left: KnownRate, right: KnownRate): boolean {
  return left.date === right.date && left.usdPerUnit === right.usdPerUnit;
}

function listRateChangeDates(
  previous: ValuationInputs,
  next: ValuationInputs,
  currency: string,
): string[] {
  const previousRates = previous.rates.get(currency) ?? [];
  const nextRates = next.rates.get(currency) ?? [];
  if (countCommonPrefix(previousRates, nextRates, isSameRate) > 0) {
    return listDivergenceDates(previousRates, nextRates, isSameRate);
  }
  // The earliest rate also values the days before its date.
  return listFirstTradeDates(
    [...next.holdings.values()].filter(({ asset }) => asset.currency === currency),
  );
}

/** Returns the first date whose snapshot may differ between two states, or null if none does. */
export function findFirstAffectedDate(
  previous: ValuationInputs,
  next: ValuationInputs,
): string | null {
  const assetIds = new Set([...previous.holdings.keys(), ...next.holdings.keys()]);
  const currencies = new Set([...previous.rates.keys(), ...next.rates.keys()]);
  const dates = [
    ...[...assetIds].flatMap(id =>
      listHoldingChangeDates(previous.holdings.get(id), next.holdings.get(id)),
    ),
    ...[...currencies].flatMap(currency => listRateChangeDates(previous, next, currency)),
  ];
  return dates.length > 0 ? dates.reduce(getEarlierDate) : null;
}
