import { getEarlierDate, toLocalDate } from '../domain/dates';
import { deriveQuotient } from '../domain/decimal';
import { USD } from '../domain/currencies';
import { positiveDecimalSchema } from '../domain/fieldSchemas';
import { DAILY_REFRESH_LIMITS } from '../domain/limits';
import { findValuationRate } from '../domain/rates';
import type { Asset, PriceRecord } from '../domain/records';
import { succeed } from '../domain/result';
import type { PriceFeed, Quote } from '../platform/PriceFeed';
import { runMutation, writeSnapshots, type MutationBase } from './mutation';
import { draftRecord } from './recordDrafts';
import { getToday, type ServiceContext } from './ServiceContext';
import type { Settings } from './settings';

export type RefreshOutcome =
  | { status: 'limitReached'; limit: number }
  | { status: 'offline' | 'noFeedAssets' | 'writeFailed' }
  | { status: 'completed'; updatedCount: number; failedAssets: Asset[] };

export const FEED_TIMEOUT_MS = 10_000;

export function getRefreshUsage(
  settings: Settings,
  today: string,
): { usedCount: number; limit: number } {
  return {
    usedCount: settings.refreshDate === today ? settings.refreshesUsed : 0,
    limit: DAILY_REFRESH_LIMITS[settings.tier],
  };
}

function findLimitOutcome(settings: Settings, today: string): RefreshOutcome | null {
  const { usedCount, limit } = getRefreshUsage(settings, today);
  return usedCount >= limit ? { status: 'limitReached', limit } : null;
}

/** Resolves null when the feed refuses or does not answer within the timeout. */
function fetchQuote(priceFeed: PriceFeed, { feedId }: Asset): Promise<Quote | null> {
  if (feedId === null) return Promise.resolve(null);
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), FEED_TIMEOUT_MS);
    void priceFeed
      .fetch(feedId)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Converts a quote to the asset's currency. Returns null for one that is not a valid price. */
function draftQuotedPrice(
  base: MutationBase,
  { id, feedId }: Asset,
  quote: Quote | null,
): PriceRecord | null {
  // The asset may have been edited, deleted or replaced by an import while the feed answered.
  const asset = base.portfolio.holdings.get(id)?.asset;
  if (asset?.priceMode !== 'feed' || asset.feedId !== feedId) return null;
  const isValid = quote && positiveDecimalSchema.safeParse(quote.price).success;
  if (!isValid || Number.isNaN(Date.parse(quote.asOf))) return null;
  const date = getEarlierDate(toLocalDate(new Date(quote.asOf)), base.today);
  const rate = findValuationRate(base.portfolio.rates, asset.currency, date);
  if (!rate) return null;
  const price = asset.currency === USD ? quote.price : deriveQuotient(quote.price, rate.usdPerUnit);
  const drafted = draftRecord(base, 'prices', { assetId: asset.id, date, price });
  return drafted.ok ? drafted.value : null;
}

/** Checks the daily limit, then the connection, then asks the feed. Only an update is counted. */
export async function refreshPrices(context: ServiceContext): Promise<RefreshOutcome> {
  const { network, priceFeed } = context.dependencies;
  await writeSnapshots(context);
  const { portfolio, settings } = context.store.getState();
  const limitOutcome = findLimitOutcome(settings, getToday(context));
  if (limitOutcome) return limitOutcome;
  if (await network.isOffline()) return { status: 'offline' };
  const assets = [...portfolio.holdings.values()]
    .map(({ asset }) => asset)
    .filter(asset => asset.priceMode === 'feed');
  if (assets.length === 0) return { status: 'noFeedAssets' };

  const quotes = await Promise.all(assets.map(asset => fetchQuote(priceFeed, asset)));
  let outcome: RefreshOutcome = { status: 'writeFailed' };
  const result = await runMutation(context, base => {
    // An overlapping refresh may have used the last one of the day.
    const lateLimitOutcome = findLimitOutcome(base.settings, base.today);
    const drafts = lateLimitOutcome
      ? []
      : assets.map((asset, index) => draftQuotedPrice(base, asset, quotes[index] ?? null));
    const prices = drafts.filter(draft => draft !== null);
    const failedAssets = assets.filter((_, index) => drafts[index] === null);
    outcome = lateLimitOutcome ?? {
      status: 'completed',
      updatedCount: prices.length,
      failedAssets,
    };
    if (prices.length === 0) return succeed({});
    const refreshesUsed = getRefreshUsage(base.settings, base.today).usedCount + 1;
    return succeed({ records: { prices }, settings: { refreshDate: base.today, refreshesUsed } });
  });
  return result.ok ? outcome : { status: 'writeFailed' };
}
