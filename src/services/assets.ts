import { canAddAssets } from '../domain/limits';
import { hasRate } from '../domain/rates';
import { isCash, markDeleted, type Asset } from '../domain/records';
import type { Holding } from '../domain/holding';
import { fail, succeed, type Result } from '../domain/result';
import type { Failure } from './failures';
import { runMutation } from './mutation';
import { draftRecord, draftRecords, type RecordInput } from './recordDrafts';
import type { PublishedState, ServiceContext } from './ServiceContext';

export type AssetInput = RecordInput<'assets'> & {
  /** Recorded as today's price. */
  price?: string;
  /** Recorded as today's rate. Required for a currency that has none. */
  usdPerUnit?: string;
};

export function canAddAsset({ portfolio, settings }: PublishedState): boolean {
  return canAddAssets(settings.tier, portfolio.holdings.size, 1);
}

/** These fields decide what an asset's trades are worth, so trades lock them. */
function changesLockedField(stored: Asset, asset: Asset): boolean {
  return (
    stored.currency !== asset.currency ||
    stored.isLiability !== asset.isLiability ||
    isCash(stored) !== isCash(asset)
  );
}

/** Prices in the old currency would be read as prices in the new one. */
function listObsoletePrices(holding: Holding | undefined, asset: Asset): Holding['prices'] {
  return holding && holding.asset.currency !== asset.currency ? holding.prices : [];
}

export function saveAsset(
  context: ServiceContext,
  { price, usdPerUnit, ...input }: AssetInput,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, base => {
    const { portfolio, now, today: date } = base;
    const holding = portfolio.holdings.get(input.id);
    if (!holding && !canAddAsset(base)) return fail({ code: 'assetLimit' });
    const asset = draftRecord(base, 'assets', input);
    if (!asset.ok) return asset;
    if (holding?.trades.length && changesLockedField(holding.asset, asset.value))
      return fail({ code: 'assetLocked' });

    const { id: assetId, currency } = asset.value;
    if (usdPerUnit === undefined && !hasRate(portfolio.rates, currency))
      return fail({ code: 'rateRequired', currency });
    const fxRates = draftRecords(
      base,
      'fxRates',
      usdPerUnit === undefined ? [] : [{ currency, date, usdPerUnit }],
    );
    if (!fxRates.ok) return fxRates;
    const prices = draftRecords(
      base,
      'prices',
      price === undefined ? [] : [{ assetId, date, price }],
    );
    if (!prices.ok) return prices;

    const deletedPrices = listObsoletePrices(holding, asset.value).map(record =>
      markDeleted(record, now),
    );
    return succeed({
      records: {
        assets: [asset.value],
        prices: [...deletedPrices, ...prices.value],
        fxRates: fxRates.value,
      },
    });
  });
}

/** Flags the asset alone: the records of a deleted asset count nowhere and are not exported. */
export function deleteAsset(
  context: ServiceContext,
  assetId: string,
): Promise<Result<null, Failure>> {
  return runMutation<Failure>(context, ({ portfolio, now }) => {
    const holding = portfolio.holdings.get(assetId);
    return holding
      ? succeed({ records: { assets: [markDeleted(holding.asset, now)] } })
      : fail({ code: 'notFound' });
  });
}
