import groupBy from 'lodash-es/groupBy';
import { getYear } from './dates';
import { sumDecimals, type Decimal } from './decimal';
import type { RealizedEntry } from './ledger';
import type { Portfolio } from './portfolio';
import type { Asset } from './records';
import { listSales, sumRealizedEntries, type RealizedTotals, type Sale } from './sales';

export type TaxTotals = RealizedTotals & {
  sellCount: number;
  shortTermGainUsd: Decimal;
  longTermGainUsd: Decimal;
};

export type TaxYear = TaxTotals & {
  year: number;
  /** In trade order. */
  sales: readonly Sale[];
  /** Largest gain first. */
  assets: readonly (TaxTotals & { asset: Asset })[];
};

/** A lot is long-term when sold after the first anniversary of its buy. */
export function isLongTerm({
  openDate,
  sellDate,
}: Pick<RealizedEntry, 'openDate' | 'sellDate'>): boolean {
  // A February 29 that does not exist still sorts between February 28 and March 1.
  return sellDate > `${getYear(openDate) + 1}${openDate.slice(4)}`;
}

/** Lists the years that have a sell, newest first. */
export function listTaxYears(portfolio: Portfolio): number[] {
  return [...new Set(listSales(portfolio).map(sale => getYear(sale.trade.tradeDate)))].reverse();
}

function sumSales(sales: readonly Sale[]): TaxTotals {
  const entries = sales.flatMap(sale => sale.entries);
  const longTerm = sumRealizedEntries(entries.filter(isLongTerm));
  const shortTerm = sumRealizedEntries(entries.filter(entry => !isLongTerm(entry)));
  return {
    sellCount: sales.length,
    proceedsUsd: longTerm.proceedsUsd.plus(shortTerm.proceedsUsd),
    costUsd: longTerm.costUsd.plus(shortTerm.costUsd),
    gainUsd: longTerm.gainUsd.plus(shortTerm.gainUsd),
    shortTermGainUsd: shortTerm.gainUsd,
    longTermGainUsd: longTerm.gainUsd,
  };
}

export function calculateTaxYear(portfolio: Portfolio, year: number): TaxYear {
  const sales = listSales(portfolio).filter(sale => getYear(sale.trade.tradeDate) === year);
  const assets = Object.values(groupBy(sales, sale => sale.asset.id))
    .map(assetSales => ({ asset: (assetSales[0] as Sale).asset, ...sumSales(assetSales) }))
    .sort((left, right) => right.gainUsd.comparedTo(left.gainUsd) ?? 0);
  const sumField = (field: Exclude<keyof TaxTotals, 'sellCount'>) =>
    sumDecimals(assets.map(totals => totals[field]));
  return {
    year,
    sales,
    assets,
    sellCount: sales.length,
    proceedsUsd: sumField('proceedsUsd'),
    costUsd: sumField('costUsd'),
    gainUsd: sumField('gainUsd'),
    shortTermGainUsd: sumField('shortTermGainUsd'),
    longTermGainUsd: sumField('longTermGainUsd'),
  };
}
