import maxBy from 'lodash-es/maxBy';
import minBy from 'lodash-es/minBy';
import sumBy from 'lodash-es/sumBy';
import type { Decimal } from './decimal';
import { memoizeByIdentity } from './memoize';
import type { Portfolio } from './portfolio';
import { listSales, sumRealizedEntries, type Sale } from './sales';

export type RankedSale = Sale & { gainUsd: Decimal };

type Milestones = {
  allTimeHigh: { date: string; valueUsd: string } | null;
  bestTrade: RankedSale | null;
  worstTrade: RankedSale | null;
};

function addExactGain(ranked: { sale: Sale } | undefined): RankedSale | null {
  return ranked
    ? { ...ranked.sale, gainUsd: sumRealizedEntries(ranked.sale.entries).gainUsd }
    : null;
}

export const findMilestones = memoizeByIdentity((portfolio: Portfolio): Milestones => {
  const peakValueUsd = portfolio.snapshots.at(-1)?.peakValueUsd;
  const peak = portfolio.snapshots.find(snapshot => snapshot.totalValueUsd === peakValueUsd);
  // Doubles rank the sales; only the two results are summed exactly.
  const ranking = listSales(portfolio).map(sale => ({
    sale,
    gain: sumBy(sale.entries, entry => Number(entry.gainUsd)),
  }));
  return {
    allTimeHigh: peak ? { date: peak.date, valueUsd: peak.totalValueUsd } : null,
    bestTrade: addExactGain(maxBy(ranking, ({ gain }) => gain)),
    worstTrade: addExactGain(minBy(ranking, ({ gain }) => gain)),
  };
});
