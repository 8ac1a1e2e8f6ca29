import { planCsvImport } from '../../src/domain/csv/planCsvImport';
import { readCsvTable } from '../../src/domain/csv/readCsvTable';
import { buildPortfolio } from '../../src/domain/portfolio';

const TODAY = '2025-06-15';
export const HEADER = 'date,side,symbol,quantity,price,fee,currency';

export function readTable(lines) {
  return readCsvTable(lines.join('\n')).value;
}

/** Returns the preview, or `{ questions }`. */
export function planLines(lines, choices = {}, { records = {}, tier = 'free' } = {}) {
  const portfolio = buildPortfolio(records, TODAY);
  const plan = planCsvImport(readTable(lines), choices, { portfolio, tier, today: TODAY });
  return plan.preview ?? { questions: plan.questions };
}

/** Describes each planned trade as `date side quantity symbol @ price + fee currency`. */
export function describeTrades({ trades, assets, questions }) {
  if (questions) return questions;
  return trades.map(({ tradeDate, side, quantity, assetKey, unitPrice, fee, currency }) => {
    const asset = assets.find(({ key }) => key === assetKey);
    const label = asset.symbol ?? asset.name;
    return `${tradeDate} ${side} ${quantity} ${label} @ ${unitPrice} + ${fee} ${currency}`;
  });
}

export function listSkipCodes({ skippedRows }) {
  return skippedRows.map(({ line, reason }) => `${line} ${reason.code}`);
}
