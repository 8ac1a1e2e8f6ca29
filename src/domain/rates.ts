import { USD } from './currencies';
import type { Holding } from './holding';
import { compareDates, compareTrades, findLatest } from './ordering';
import type { FxRate, Trade } from './records';

export type KnownRate = {
  date: string;
  usdPerUnit: string;
  /** When the source record was entered; null for USD, whose rate is fixed. */
  enteredAt: string | null;
};

/** Per currency other than USD, at most one rate a day, in date order. */
export type RateHistory = ReadonlyMap<string, readonly KnownRate[]>;

const USD_RATE: KnownRate = { date: '', usdPerUnit: '1', enteredAt: null };

function toKnownRate(source: FxRate | Trade): KnownRate {
  return 'usdRate' in source
    ? { date: source.tradeDate, usdPerUnit: source.usdRate, enteredAt: source.createdAt }
    : { date: source.date, usdPerUnit: source.usdPerUnit, enteredAt: source.fetchedAt };
}

/** On one date a rate record wins over trades, and among trades the last in order. */
export function buildRateHistory(
  holdings: Iterable<Holding>,
  fxRates: Iterable<FxRate>,
): RateHistory {
  const sourcesByCurrency = new Map<string, Map<string, FxRate | Trade>>();
  function getSources(currency: string): Map<string, FxRate | Trade> {
    const sources = sourcesByCurrency.get(currency) ?? new Map<string, FxRate | Trade>();
    sourcesByCurrency.set(currency, sources);
    return sources;
  }

  for (const rate of fxRates) {
    if (!rate.deleted && rate.currency !== USD) getSources(rate.currency).set(rate.date, rate);
  }
  for (const holding of holdings) {
    for (const trade of holding.countedTrades) {
      if (trade.currency === USD) continue;
      const sources = getSources(trade.currency);
      const current = sources.get(trade.tradeDate);
      if (!current || ('usdRate' in current && compareTrades(trade, current) > 0)) {
        sources.set(trade.tradeDate, trade);
      }
    }
  }
  return new Map(
    [...sourcesByCurrency].map(([currency, sources]) => [
      currency,
      [...sources.values()].map(toKnownRate).sort(compareDates),
    ]),
  );
}

export function hasRate(rates: RateHistory, currency: string): boolean {
  return currency === USD || rates.has(currency);
}

/** Returns the newest rate on or before `date`. Forms ask for a rate when there is none. */
export function findRateOnOrBefore(
  rates: RateHistory,
  currency: string,
  date: string,
): KnownRate | undefined {
  return currency === USD ? USD_RATE : findLatest(rates.get(currency) ?? [], date);
}

/** Returns the rate that values a holding on `date`: the newest known, else the earliest later one. */
export function findValuationRate(
  rates: RateHistory,
  currency: string,
  date: string,
): KnownRate | undefined {
  return findRateOnOrBefore(rates, currency, date) ?? rates.get(currency)?.[0];
}
