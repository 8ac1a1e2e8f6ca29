import { getRecordKey, markDeleted, type FxRate, type PriceRecord } from '../domain/records';
import { fail, succeed, type Result } from '../domain/result';
import type { Failure } from './failures';
import { runMutation } from './mutation';
import { draftRecords, type RecordInput } from './recordDrafts';
import type { ServiceContext } from './ServiceContext';

export type PriceChanges = {
  prices?: readonly RecordInput<'prices'>[];
  fxRates?: readonly RecordInput<'fxRates'>[];
  /** The record being corrected or removed. It is deleted unless a new one has its date. */
  replaced?: PriceRecord | FxRate;
};

/** Writes prices and rates in one transaction. Each replaces the record of its own date. */
export function savePrices(
  context: ServiceContext,
  changes: PriceChanges,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const { holdings, records } = base.portfolio;
    if (changes.prices?.some(({ assetId }) => !holdings.has(assetId)))
      return fail({ code: 'notFound' });
    const prices = draftRecords(base, 'prices', changes.prices ?? []);
    if (!prices.ok) return prices;
    const fxRates = draftRecords(base, 'fxRates', changes.fxRates ?? []);
    if (!fxRates.ok) return fxRates;

    // Of two versions of one record in a list, the later one is kept.
    const { replaced } = changes;
    const replacedPrice =
      replaced && 'assetId' in replaced && records.prices.get(getRecordKey(replaced));
    const replacedRate =
      replaced && 'currency' in replaced && records.fxRates.get(getRecordKey(replaced));
    if (replacedPrice) prices.value.unshift(markDeleted(replacedPrice, base.now));
    if (replacedRate) fxRates.value.unshift(markDeleted(replacedRate, base.now));
    return succeed({ records: { prices: prices.value, fxRates: fxRates.value } });
  });
}
