import { compareText } from '../ordering';
import type { Portfolio } from '../portfolio';
import type { Asset, AssetClass } from '../records';
import type { AssetKind, CsvChoices, CsvQuestion, PlannedAsset, PlannedTrade } from './csvTypes';
import { getFillKey } from './duplicates';
import type { SourceAsset } from './readSourceAsset';

/** A source asset with its first row's line and currency, and its valid trades. */
export type AssetGroup = {
  source: SourceAsset;
  line: number;
  currency: string;
  trades: PlannedTrade[];
};

/** This many identical fills identify an asset that was imported before under another name. */
const MIN_SHARED_FILL_COUNT = 3;

function indexByLabel(assets: readonly Asset[]): Map<string, Asset[]> {
  const index = new Map<string, Asset[]>();
  for (const asset of assets) {
    for (const label of new Set([asset.symbol?.toUpperCase(), asset.name.toUpperCase()])) {
      if (!label) continue;
      const labelled = index.get(label) ?? [];
      labelled.push(asset);
      index.set(label, labelled);
    }
  }
  return index;
}

function isCompatible({ kind, isKindStated, isin }: SourceAsset, asset: Asset): boolean {
  const isCrypto = asset.assetClass === 'crypto';
  if (!isKindStated) return !(isin && isCrypto);
  return asset.isLiability === kind.isLiability && isCrypto === (kind.assetClass === 'crypto');
}

/** Lists the assets with the source's symbol or ISIN, else those of its name with no other symbol. */
function listCandidates(source: SourceAsset, index: ReadonlyMap<string, Asset[]>): Asset[] {
  const findAssets = (label: string) => index.get(label.toUpperCase()) ?? [];
  const hasTicker = source.symbol !== '' && source.symbol !== source.isin;
  const candidates = [
    findAssets(source.symbol),
    findAssets(source.isin),
    findAssets(source.name).filter(asset => !hasTicker || !asset.symbol),
  ].map(assets => assets.filter(asset => isCompatible(source, asset)));
  return candidates.find(assets => assets.length > 0) ?? [];
}

function narrowCandidates(candidates: Asset[], isPreferred: (asset: Asset) => boolean): Asset[] {
  const preferred = candidates.filter(isPreferred);
  return preferred.length > 0 ? preferred : candidates;
}

/** Returns a function that finds the asset which already holds most of `trades`, and how many. */
function createFillMatcher(portfolio: Portfolio) {
  let assetsByFill: Map<string, Asset> | undefined;
  return (trades: readonly PlannedTrade[]): [Asset | undefined, number] => {
    // Amounts of cash, at price 1, coincide too easily.
    assetsByFill ??= new Map(
      [...portfolio.holdings.values()].flatMap(holding =>
        holding.trades
          .filter(trade => Number(trade.unitPrice) !== 1)
          .map(trade => [getFillKey(trade), holding.asset] as const),
      ),
    );
    const counts = new Map<Asset, number>();
    for (const key of assetsByFill.size > 0 ? new Set(trades.map(getFillKey)) : []) {
      const asset = assetsByFill.get(key);
      if (asset) counts.set(asset, (counts.get(asset) ?? 0) + 1);
    }
    return [...counts].sort((left, right) => right[1] - left[1])[0] ?? [undefined, 0];
  };
}

function changeClass(kind: AssetKind, assetClass: AssetClass): AssetKind {
  if (assetClass === kind.assetClass) return kind;
  return { assetClass, customType: assetClass === 'custom' ? 'other' : null, isLiability: false };
}

/** Pairs each source asset with an existing one, or describes the asset to create. */
export function matchAssets(
  groups: readonly AssetGroup[],
  choices: CsvChoices,
  portfolio: Portfolio,
): { assets: PlannedAsset[]; questions: CsvQuestion[] } {
  const getAsset = (assetId: string) => portfolio.holdings.get(assetId)?.asset;
  const index = indexByLabel(
    [...portfolio.holdings.values()]
      .map(({ asset }) => asset)
      .sort((left, right) => compareText(left.createdAt, right.createdAt)),
  );
  const findAssetByFills = createFillMatcher(portfolio);
  const questions: CsvQuestion[] = [];
  // Two assets of an export stay two, even with one symbol.
  const claimedAssets = new Set(groups.map(({ source }) => getAsset(source.assetId)));
  const exportedLabels = new Set(groups.map(({ source }) => `${source.symbol}\0${source.name}`));

  function findMatch({ source, line, currency, trades }: AssetGroup): Asset | undefined {
    const identified = getAsset(source.assetId);
    if (identified) return identified;
    const hasSameName = (asset: Asset) => asset.name.toUpperCase() === source.name.toUpperCase();
    const isAvailable = (asset: Asset) =>
      !source.assetId ||
      (!claimedAssets.has(asset) &&
        (hasSameName(asset) || !exportedLabels.has(`${asset.symbol ?? ''}\0${asset.name}`)));
    const candidates = narrowCandidates(
      listCandidates(source, index).filter(isAvailable),
      hasSameName,
    );
    if (candidates.length === 1) return candidates[0];

    const [holder, sharedFillCount] = findAssetByFills(trades);
    if (holder && candidates.includes(holder)) return holder;
    if (candidates.length === 0) {
      const isSameAsset = holder && isAvailable(holder) && sharedFillCount >= MIN_SHARED_FILL_COUNT;
      return isSameAsset ? holder : undefined;
    }
    const remaining = narrowCandidates(candidates, asset => asset.currency === currency);
    if (remaining.length > 1 && !source.assetId) {
      const assetIds = candidates.map(({ id }) => id);
      const value = source.symbol || source.name;
      questions.push({ code: 'ambiguousAsset', key: source.key, assetIds, line, value });
    }
    return remaining[0];
  }

  const assets = groups.map((group): PlannedAsset => {
    const { key, name, symbol, kind } = group.source;
    const choice = choices.assets && Object.hasOwn(choices.assets, key) && choices.assets[key];
    const chosenClass = choice && 'assetClass' in choice ? choice.assetClass : undefined;
    const chosenAsset = choice && 'assetId' in choice ? getAsset(choice.assetId) : undefined;
    const match = chosenClass ? undefined : (chosenAsset ?? findMatch(group));
    claimedAssets.add(match);
    return {
      ...changeClass(kind, chosenClass ?? kind.assetClass),
      key,
      // A file without assets has no name of its own for the one that the user chose.
      name: match && name === match.id ? match.name : name,
      symbol: symbol || null,
      currency: group.currency,
      match: match ?? null,
      tradeCount: 0,
    };
  });
  return { assets, questions };
}
