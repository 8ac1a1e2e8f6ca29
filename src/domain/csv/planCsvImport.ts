import { getEarlierDate } from '../dates';
import { canAddAssets, MAX_TRADE_COUNT } from '../limits';
import { compareText } from '../ordering';
import { countTrades, type Portfolio } from '../portfolio';
import { hasRate } from '../rates';
import { CellReader, type RowResult } from './CellReader';
import { listMissingFields } from './columnMapping';
import type { CsvBlocker, CsvChoices, CsvPlan, CsvPlanState, CsvPreview } from './csvTypes';
import type { CsvTable, PlannedAsset, PlannedSplit, RequiredRate, SkippedRow } from './csvTypes';
import { createRowDrafter, readTypedRates, type DraftTrade } from './draftRows';
import { findDuplicates } from './duplicates';
import { findExcessSells } from './excessSells';
import { matchAssets, type AssetGroup } from './matchAssets';
import { hasOnlySignedTotals, readSourceRows } from './readSourceRows';
import type { SourceSplit, SourceTrade } from './readSourceRows';

type Drafts = { trades: DraftTrade[]; splits: PlannedSplit[] };

function compareTimes(left: DraftTrade, right: DraftTrade): number {
  return (
    compareText(left.trade.tradeDate, right.trade.tradeDate) || left.secondOfDay - right.secondOfDay
  );
}

/** Sorts oldest first. Rows of one instant keep their order, reversed in a newest-first file. */
function sortChronologically(drafts: DraftTrade[]): DraftTrade[] {
  const direction = drafts.reduce(
    (sum, draft, index) => sum + Math.sign(compareTimes(draft, drafts[index - 1] ?? draft)),
    0,
  );
  return (direction < 0 ? drafts.reverse() : drafts).sort(compareTimes);
}

/** Validates the source rows and groups them by asset. Invalid rows are added to `skippedRows`. */
function draftRows(
  source: ReturnType<typeof readSourceRows>,
  drafter: ReturnType<typeof createRowDrafter>,
  skippedRows: SkippedRow[],
): Drafts & { groups: AssetGroup[] } {
  const groups = new Map<string, AssetGroup>();
  function draftAll<Row extends SourceTrade | SourceSplit, Draft>(
    rows: readonly Row[],
    draftRow: (row: Row) => RowResult<Draft>,
  ): Draft[] {
    const drafts: Draft[] = [];
    for (const row of rows) {
      const { line, asset, assetCurrency: currency } = row;
      const result = draftRow(row);
      if (!result.ok) {
        skippedRows.push({ line, reason: result.failure });
        continue;
      }
      drafts.push(result.value);
      if (!groups.has(asset.key))
        groups.set(asset.key, { source: asset, line, currency, trades: [] });
    }
    return drafts;
  }
  const trades = sortChronologically(draftAll(source.trades, drafter.draftTrade));
  const splits = draftAll(source.splits, drafter.draftSplit);
  for (const { trade } of trades) groups.get(trade.assetKey)?.trades.push(trade);
  return { trades, splits, groups: [...groups.values()] };
}

/** Drops duplicates and sells that exceed holdings, and adds their rows to `skippedRows`. */
function selectAdditions(
  drafts: Drafts,
  assets: readonly PlannedAsset[],
  portfolio: Portfolio,
  skippedRows: SkippedRow[],
): Drafts {
  // Several source assets may point at one existing asset.
  const draftsByTarget = new Map<PlannedAsset | string, Drafts>();
  const draftsByKey = new Map<string, Drafts>();
  for (const asset of assets) {
    const target = asset.match?.id ?? asset;
    const targetDrafts = draftsByTarget.get(target) ?? { trades: [], splits: [] };
    draftsByTarget.set(target, targetDrafts);
    draftsByKey.set(asset.key, targetDrafts);
  }
  for (const draft of drafts.trades) draftsByKey.get(draft.trade.assetKey)?.trades.push(draft);
  for (const split of drafts.splits) draftsByKey.get(split.assetKey)?.splits.push(split);

  for (const [target, { trades, splits }] of draftsByTarget) {
    const holding = typeof target === 'string' ? portfolio.holdings.get(target) : undefined;
    const duplicates = holding ? findDuplicates(holding, trades) : new Set<DraftTrade>();
    const splitDates = new Set(holding?.splits.map(({ date }) => date));
    const newTrades = trades.filter(draft => !duplicates.has(draft)).map(({ trade }) => trade);
    const newSplits = splits.filter(({ date }) => !splitDates.has(date));
    for (const { trade } of duplicates)
      skippedRows.push({ line: trade.line, reason: { code: 'duplicate' } });
    for (const { line } of splits.filter(({ date }) => splitDates.has(date)))
      skippedRows.push({ line, reason: { code: 'duplicate' } });
    for (const [{ line }, heldQuantity] of findExcessSells(holding, newTrades, newSplits))
      skippedRows.push({ line, reason: { code: 'exceedsHoldings', heldQuantity } });
  }
  const skippedLines = new Set(skippedRows.map(({ line }) => line));
  return {
    trades: drafts.trades.filter(({ trade }) => !skippedLines.has(trade.line)),
    splits: drafts.splits.filter(({ line }) => !skippedLines.has(line)),
  };
}

function listRequiredRates(
  drafts: readonly DraftTrade[],
  newAssets: readonly PlannedAsset[],
  typedRates: ReadonlyMap<string, string>,
  { portfolio, today }: CsvPlanState,
): RequiredRate[] {
  const firstDates = new Map<string, string>();
  function requireRate(currency: string, date: string): void {
    firstDates.set(currency, getEarlierDate(date, firstDates.get(currency) ?? date));
  }
  const tradeCurrencies = new Set<string>();
  for (const { trade, unitsWithoutRate } of drafts) {
    tradeCurrencies.add(trade.currency);
    for (const unit of unitsWithoutRate) requireRate(unit, trade.tradeDate);
  }
  // An asset whose trades are all in other currencies is valued only once its own has a rate.
  for (const { currency } of newAssets) {
    if (!tradeCurrencies.has(currency) && !hasRate(portfolio.rates, currency))
      requireRate(currency, today);
  }
  return [...firstDates].map(([currency, firstDate]) => ({
    currency,
    firstDate,
    usdPerUnit: typedRates.get(currency) ?? null,
  }));
}

function findBlocker(
  { trades, splits, newAssets, requiredRates }: Omit<CsvPreview, 'blocker'>,
  { portfolio, tier }: CsvPlanState,
): CsvBlocker | null {
  if (trades.length + splits.length === 0) return { code: 'csvNothingToImport' };
  if (countTrades(portfolio) + trades.length > MAX_TRADE_COUNT) return { code: 'tradeLimit' };
  if (!canAddAssets(tier, portfolio.holdings.size, newAssets.length)) return { code: 'assetLimit' };
  const missingRate = requiredRates.find(({ usdPerUnit }) => usdPerUnit === null);
  return missingRate ? { code: 'rateRequired', currency: missingRate.currency } : null;
}

/** Returns the questions that the file leaves open or, without any, what importing it would do. */
export function planCsvImport(table: CsvTable, choices: CsvChoices, state: CsvPlanState): CsvPlan {
  const mapping = choices.mapping ?? table.proposedMapping;
  const { defaultAsset } = choices;
  if (
    defaultAsset &&
    'assetId' in defaultAsset &&
    !state.portfolio.holdings.has(defaultAsset.assetId)
  )
    return { status: 'questions', questions: [{ code: 'defaultAsset' }] };
  const reader = new CellReader(table, mapping, choices);
  const fields = listMissingFields(mapping);
  if (hasOnlySignedTotals(reader, table.rows)) fields.push('side');
  if (fields.length > 0)
    return { status: 'questions', questions: [{ code: 'missingColumns', fields }] };

  const source = readSourceRows(reader, table.rows);
  if (reader.questions.size > 0)
    return { status: 'questions', questions: [...reader.questions.values()] };

  const { skippedRows } = source;
  const typedRates = readTypedRates(choices);
  const drafts = draftRows(source, createRowDrafter(state, typedRates), skippedRows);
  const matched = matchAssets(drafts.groups, choices, state.portfolio);
  if (matched.questions.length > 0) return { status: 'questions', questions: matched.questions };

  const additions = selectAdditions(drafts, matched.assets, state.portfolio, skippedRows);
  const trades = additions.trades.map(({ trade }) => trade);
  const tradeCounts = new Map(additions.splits.map(({ assetKey }) => [assetKey, 0]));
  for (const { assetKey } of trades)
    tradeCounts.set(assetKey, (tradeCounts.get(assetKey) ?? 0) + 1);
  const assets = matched.assets.map(asset => ({
    ...asset,
    tradeCount: tradeCounts.get(asset.key) ?? 0,
  }));
  const newAssets = assets.filter(({ key, match }) => !match && tradeCounts.has(key));
  const preview = {
    trades,
    splits: additions.splits,
    assets,
    newAssets,
    requiredRates: listRequiredRates(additions.trades, newAssets, typedRates, state),
    skippedRows: skippedRows.sort((left, right) => left.line - right.line),
    defaultCurrency: reader.defaultCurrency,
  };
  return { status: 'preview', preview: { ...preview, blocker: findBlocker(preview, state) } };
}
