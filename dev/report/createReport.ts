import { findMilestones, type RankedSale } from '../../src/domain/milestones';
import type { Portfolio } from '../../src/domain/portfolio';
import { listPositions } from '../../src/domain/positions';
import { summarizePortfolio } from '../../src/domain/summary';
import { calculateTaxYear, listTaxYears } from '../../src/domain/tax';

function describeSale(sale: RankedSale | null) {
  return sale && { tradeId: sale.trade.id, gainUsd: sale.gainUsd.toFixed() };
}

/** Collects the figures that the screens show. */
export function createReport(portfolio: Portfolio) {
  const summary = summarizePortfolio(portfolio);
  const milestones = findMilestones(portfolio);
  return {
    totalValueUsd: summary.totalValueUsd.toFixed(),
    totalInvestedUsd: summary.totalInvestedUsd.toFixed(),
    netContributionUsd: summary.netContributionUsd.toFixed(),
    realizedPnlUsd: summary.realizedPnlUsd.toFixed(),
    unrealizedPnlUsd: summary.unrealizedPnlUsd.toFixed(),
    pnlUsd: summary.pnlUsd.toFixed(),
    dcaDayCount: summary.habit.dcaDayCount,
    buyDayCount: summary.habit.buyDates.size,
    xirr: summary.xirr,
    allTimeHigh: milestones.allTimeHigh,
    maxDrawdown: summary.maxDrawdown,
    bestTrade: describeSale(milestones.bestTrade),
    worstTrade: describeSale(milestones.worstTrade),
    timeWeightedReturn: summary.timeWeightedReturn,
    marketDrawdown: summary.marketDrawdown,
    positions: listPositions(portfolio).map(position => ({
      name: position.asset.name,
      quantity: position.quantity.toFixed(),
      costBasisUsd: position.costBasisUsd.toFixed(),
      valueUsd: position.valueUsd.toFixed(),
    })),
    taxYears: listTaxYears(portfolio)
      .reverse()
      .map(year => calculateTaxYear(portfolio, year))
      .map(taxYear => ({
        year: taxYear.year,
        sellCount: taxYear.sellCount,
        proceedsUsd: taxYear.proceedsUsd.toFixed(),
        realizedPnlUsd: taxYear.gainUsd.toFixed(),
        shortTermPnlUsd: taxYear.shortTermGainUsd.toFixed(),
        longTermPnlUsd: taxYear.longTermGainUsd.toFixed(),
      })),
    snapshots: portfolio.snapshots.map(({ date, totalValueUsd, netContributionUsd, pnlUsd }) => ({
      date,
      totalValueUsd,
      netContributionUsd,
      pnlUsd,
    })),
  };
}
