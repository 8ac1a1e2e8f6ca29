import { escapeCsvText, writeCsv } from '../csvText';
import { compareDates, compareTrades } from '../ordering';
import type { Portfolio } from '../portfolio';
import type { Asset, Split, Trade } from '../records';

const TRADE_HEADER = ['Date', 'Side', 'Symbol', 'Name', 'Quantity', 'Price', 'Fee', 'Currency'];
const EXPORT_HEADER = [
  ...TRADE_HEADER,
  'USD rate',
  'Note',
  'Asset class',
  'Asset currency',
  'Evenpace asset ID',
  'Split numerator',
  'Split denominator',
];

/** Adds a zero to `1.234`, which an import could not tell from one thousand and more. */
function writeDecimal(decimal: string): string {
  return /^\d{1,3}\.\d{3}$/.test(decimal) ? `${decimal}0` : decimal;
}

function listNameCells({ symbol, name }: Asset): string[] {
  return [symbol ?? '', name].map(escapeCsvText);
}

function listAssetCells({ assetClass, customType, isLiability, currency, id }: Asset): string[] {
  return [`${customType ?? assetClass}${isLiability ? ' liability' : ''}`, currency, id];
}

function createTradeRow(trade: Trade, asset: Asset): string[] {
  return [
    trade.tradeDate,
    trade.side,
    ...listNameCells(asset),
    ...[trade.quantity, trade.unitPrice, trade.fee].map(writeDecimal),
    trade.currency,
    writeDecimal(trade.usdRate),
    escapeCsvText(trade.note ?? ''),
    ...listAssetCells(asset),
    '',
    '',
  ];
}

function createSplitRow(split: Split, asset: Asset): string[] {
  const emptyTradeCells = ['', '', '', '', '', ''];
  return [
    split.date,
    'split',
    ...listNameCells(asset),
    ...emptyTradeCells,
    ...listAssetCells(asset),
    String(split.numerator),
    String(split.denominator),
  ];
}

/** Writes every trade and split in the order in which lots are matched. */
export function writeTradesCsv(portfolio: Portfolio): string {
  const holdings = [...portfolio.holdings.values()];
  const splitRows = holdings.flatMap(({ asset, splits }) =>
    splits.map(split => ({ date: split.date, cells: createSplitRow(split, asset) })),
  );
  const tradeRows = holdings
    .flatMap(({ asset, trades }) => trades.map(trade => ({ trade, asset })))
    .sort((left, right) => compareTrades(left.trade, right.trade))
    .map(({ trade, asset }) => ({ date: trade.tradeDate, cells: createTradeRow(trade, asset) }));
  const rows = [...splitRows, ...tradeRows].sort(compareDates).map(({ cells }) => cells);
  return writeCsv([EXPORT_HEADER, ...rows]);
}

export function writeCsvTemplate(): string {
  return writeCsv([
    [...TRADE_HEADER, 'Note'],
    ['2024-01-15', 'buy', 'BTC', 'Bitcoin', '0.0025', '42000', '0.99', 'USD', 'Example row'],
    ['2024-06-03', 'sell', 'BTC', 'Bitcoin', '0.001', '68000', '0.50', 'USD', 'Example row'],
  ]);
}
