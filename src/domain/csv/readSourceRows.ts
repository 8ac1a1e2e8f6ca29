import type { TradeSide } from '../records';
import { fail, succeed } from '../result';
import { truncateCell, rejectValue, type CellReader, type RowResult } from './CellReader';
import type { CsvRow, SkippedRow } from './csvTypes';
import { parseTimeOfDay } from './dateText';
import { parseNumberText } from './numberText';
import { createAssetReader, createCoinAsset, type SourceAsset } from './readSourceAsset';
import { readTradeTerms, type RowAmounts, type SourceTerms } from './readTradeTerms';
import { readUnit } from './units';
import { isCompletedStatus, readSideWord } from './words';

type SourceRow = { line: number; asset: SourceAsset; assetCurrency: string; date: string };

export type SourceTrade = SourceRow & {
  side: TradeSide;
  secondOfDay: number;
  terms: SourceTerms;
  usdRate: string | null;
  note: string;
};
export type SourceSplit = SourceRow & { numerator: string; denominator: string };

type Activity = { asset: SourceAsset; side: TradeSide; amounts: RowAmounts };
type AssetReader = (row: CsvRow) => RowResult<SourceAsset>;

function rejectActivity(text: string): RowResult<never> {
  return fail({ code: 'notTrade', value: truncateCell(text) });
}

/** Reads a row that lists what was sent and what was received; one of the two must be money. */
function readExchange(reader: CellReader, row: CsvRow): RowResult<Activity> {
  const sentText = reader.getCell(row, 'sentCurrency');
  const receivedText = reader.getCell(row, 'receivedCurrency');
  const isSentMoney = reader.parseCached(readUnit, sentText)?.isCurrency;
  const isReceivedMoney = reader.parseCached(readUnit, receivedText)?.isCurrency;
  if (!sentText || !receivedText || (isSentMoney && isReceivedMoney))
    return rejectActivity(reader.getCell(row, 'side') || sentText || receivedText);
  const sent = reader.readAmount(row, 'sentAmount');
  if (!sent.ok) return sent;
  const received = reader.readAmount(row, 'receivedAmount');
  if (!received.ok) return received;
  if (!sent.value) return rejectValue('sentAmount', '', 'required');
  if (!received.value) return rejectValue('receivedAmount', '', 'required');

  const [quantity, assetText, total, unitText] = isReceivedMoney
    ? [sent.value, sentText, received.value, receivedText]
    : [received.value, receivedText, sent.value, sentText];
  return succeed({
    asset: reader.parseCached(createCoinAsset, assetText),
    side: isReceivedMoney ? 'sell' : 'buy',
    amounts: { quantity, price: null, total: { ...total, unitText }, subtotal: null },
  });
}

function readOrder(
  reader: CellReader,
  row: CsvRow,
  asset: SourceAsset,
  statedSide: TradeSide | null,
): RowResult<Activity> {
  const amounts: RowAmounts = { quantity: null, price: null, total: null, subtotal: null };
  for (const field of ['quantity', 'price', 'total', 'subtotal'] as const) {
    const amount = reader.readAmount(row, field, field === 'quantity' ? asset.symbol : '');
    if (!amount.ok) return amount;
    amounts[field] = amount.value;
  }
  if (amounts.price?.isNegative)
    return rejectValue('price', reader.getCell(row, 'price'), 'negative');
  const isOutgoing = amounts.quantity?.isNegative;
  // A buy of a negative quantity reverses another row.
  if (statedSide === 'buy' && isOutgoing)
    return rejectValue('quantity', reader.getCell(row, 'quantity'), 'negative');
  return succeed({ asset, side: statedSide ?? (isOutgoing ? 'sell' : 'buy'), amounts });
}

function readSplit(
  reader: CellReader,
  row: CsvRow,
  readAsset: AssetReader,
): RowResult<SourceSplit> {
  const numerator = reader.getCell(row, 'splitNumerator');
  if (!numerator) return fail({ code: 'splitWithoutRatio' });
  const asset = readAsset(row);
  if (!asset.ok) return asset;
  const date = reader.readDate(row);
  if (!date.ok) return date;
  return succeed({
    line: row.line,
    asset: asset.value,
    assetCurrency: reader.getCell(row, 'assetCurrency').toUpperCase(),
    date: date.value,
    numerator,
    denominator: reader.getCell(row, 'splitDenominator'),
  });
}

function readRow(
  reader: CellReader,
  row: CsvRow,
  readAsset: AssetReader,
): RowResult<SourceTrade | SourceSplit> {
  if (row.defect) return fail({ code: row.defect });
  const isExchange = reader.hasField('sentAmount') && reader.hasField('receivedAmount');
  const sideText = reader.getCell(row, 'side');
  const side = reader.parseCached(readSideWord, sideText);
  const dateText = reader.getCell(row, 'date');
  const statusText = reader.getCell(row, 'status');
  if (side === 'split') return readSplit(reader, row, readAsset);
  if (!side && sideText && !(isExchange && /^trade$/i.test(sideText)))
    return rejectActivity(sideText);
  if (!reader.parseCached(isCompletedStatus, statusText)) return rejectActivity(statusText);
  if (!side && !/\d/.test(dateText)) return rejectActivity(row.cells.find(Boolean) ?? '');
  if (!side && reader.hasField('side') && !isExchange) return rejectValue('side', '', 'required');

  const date = reader.readDate(row);
  if (!date.ok) return date;
  const namedAsset = isExchange ? null : readAsset(row);
  if (namedAsset?.ok === false) return namedAsset;
  const activity = namedAsset
    ? readOrder(reader, row, namedAsset.value, side)
    : readExchange(reader, row);
  if (!activity.ok) return activity;
  const { asset, side: tradeSide, amounts } = activity.value;
  const terms = readTradeTerms({ reader, row, asset, side: tradeSide }, amounts);
  if (!terms.ok) return terms;
  const usdRate = reader.readAmount(row, 'usdRate');
  if (!usdRate.ok) return usdRate;
  return succeed({
    line: row.line,
    asset,
    assetCurrency: reader.getCell(row, 'assetCurrency').toUpperCase() || terms.value.currency,
    date: date.value,
    side: tradeSide,
    secondOfDay: parseTimeOfDay((reader.getCell(row, 'time') || dateText).slice(0, 80)),
    terms: terms.value,
    usdRate: usdRate.value?.value ?? null,
    note: reader.getText(row, 'note'),
  });
}

/** Without a side column or signed quantities, totals of both signs do not say which are buys. */
export function hasOnlySignedTotals(reader: CellReader, rows: readonly CsvRow[]): boolean {
  if (reader.hasField('side') || !reader.hasField('total')) return false;
  const datedRows = rows.filter(row => !row.defect && /\d/.test(reader.getCell(row, 'date')));
  const hasSign = (field: 'quantity' | 'total', isNegative: boolean) =>
    datedRows.some(row => parseNumberText(reader.getCell(row, field))?.isNegative === isNegative);
  return hasSign('total', true) && hasSign('total', false) && !hasSign('quantity', true);
}

export function readSourceRows(reader: CellReader, rows: readonly CsvRow[]) {
  const readAsset = createAssetReader(reader);
  const trades: SourceTrade[] = [];
  const splits: SourceSplit[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    const result = readRow(reader, row, readAsset);
    if (!result.ok) skippedRows.push({ line: row.line, reason: result.failure });
    else if ('side' in result.value) trades.push(result.value);
    else splits.push(result.value);
  }
  return { trades, splits, skippedRows };
}
