import type { CsvPreview } from '../../domain/csv/csvTypes';
import { hasRate } from '../../domain/rates';
import { getDatedKey, stampRecord } from '../../domain/records';
import type { Asset, FxRate, Split, Trade } from '../../domain/records';
import type { MutationBase } from '../mutation';

type CsvRecords = { assets: Asset[]; trades: Trade[]; splits: Split[]; fxRates: FxRate[] };

/** Stores the typed rate of a new asset's currency that no imported trade gives a rate. */
function createFxRates(preview: CsvPreview, { portfolio, now, today }: MutationBase): FxRate[] {
  return preview.requiredRates.flatMap(({ currency, usdPerUnit }) => {
    const isNeeded =
      !hasRate(portfolio.rates, currency) &&
      preview.newAssets.some(asset => asset.currency === currency) &&
      !preview.trades.some(trade => trade.currency === currency);
    if (!isNeeded || usdPerUnit === null) return [];
    const rate = { currency, date: today, usdPerUnit, fetchedAt: now, deleted: false };
    return [stampRecord(rate, now, portfolio.records.fxRates.get(getDatedKey(currency, today)))];
  });
}

/** Gives the contents of a preview without a blocker their ids and timestamps. */
export function createCsvRecords(
  preview: CsvPreview,
  base: MutationBase,
  generateId: () => string,
): CsvRecords {
  const timestamps: string[] = [];
  /** `createdAt` orders the trades of one day, so each is `index` ms later than the first. */
  function createMetadata(index: number) {
    const createdAt = (timestamps[index] ??= new Date(Date.parse(base.now) + index).toISOString());
    return { id: generateId(), createdAt, updatedAt: createdAt, deleted: false };
  }

  const assetIds = new Map(preview.assets.map(({ key, match }) => [key, match?.id]));
  const assets = preview.newAssets.map((planned, index): Asset => {
    const { key, assetClass, customType, isLiability, name, symbol, currency } = planned;
    const description = { assetClass, customType, isLiability, name, symbol, currency };
    const metadata = createMetadata(index);
    assetIds.set(key, metadata.id);
    return { ...metadata, ...description, priceMode: 'manual', feedId: null };
  });
  function getAssetId(assetKey: string): string {
    const assetId = assetIds.get(assetKey);
    if (!assetId) throw new Error(`The preview has no asset for assetKey ${assetKey}`);
    return assetId;
  }

  let indexInDay = 0;
  const trades = preview.trades.map((planned, index): Trade => {
    const { line, side, tradeDate, quantity, unitPrice, fee, currency, usdRate, note } = planned;
    if (usdRate === null) throw new Error(`The trade on line ${line} has no usdRate`);
    indexInDay = preview.trades[index - 1]?.tradeDate === tradeDate ? indexInDay + 1 : 0;
    const assetId = getAssetId(planned.assetKey);
    const terms = { assetId, side, tradeDate, quantity, unitPrice, fee, currency, usdRate, note };
    return Object.assign(createMetadata(indexInDay), terms);
  });
  const splits = preview.splits.map(({ assetKey, date, numerator, denominator }) => ({
    ...createMetadata(0),
    assetId: getAssetId(assetKey),
    date,
    numerator,
    denominator,
  }));
  return { assets, trades, splits, fxRates: createFxRates(preview, base) };
}
