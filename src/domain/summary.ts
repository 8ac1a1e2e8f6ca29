import { countDaysBetween, getLaterDate } from './dates';
import { sumDecimals, type Decimal } from './decimal';
import { findMaxDrawdown, type Drawdown } from './drawdown';
import { calculateHabit, type Habit } from './habit';
import type { Holding } from './holding';
import { memoizeByIdentity } from './memoize';
import { getValuationDate, type Portfolio } from './portfolio';
import { getPercentage, listPositions, type Position } from './positions';
import { ASSET_CLASSES, type AssetClass } from './records';
import type { Snapshot } from './snapshots';
import { solveXirr, type CashFlow } from './xirr';

export type AllocationSlice = { assetClass: AssetClass; valueUsd: Decimal; sharePct: number };

/** Every figure on the Overview. */
export type Summary = {
  totalValueUsd: Decimal;
  totalInvestedUsd: Decimal;
  netContributionUsd: Decimal;
  realizedPnlUsd: Decimal;
  unrealizedPnlUsd: Decimal;
  pnlUsd: Decimal;
  pnlPct: number | null;
  xirr: number | null;
  timeWeightedReturn: number;
  maxDrawdown: Drawdown | null;
  marketDrawdown: Drawdown | null;
  habit: Habit;
  /** Positive holdings by class, largest first. */
  allocation: readonly AllocationSlice[];
  assetsUsd: Decimal;
  /** Zero or negative. */
  liabilitiesUsd: Decimal;
};

const MIN_XIRR_SPAN_DAYS = 30;

function calculateXirr(
  holdings: readonly Holding[],
  snapshots: readonly Snapshot[],
  totalValueUsd: Decimal,
): number | null {
  const firstDate = snapshots[0]?.date;
  if (firstDate === undefined) return null;
  const lastTradeDate = holdings
    .map(holding => holding.countedTrades.at(-1)?.tradeDate ?? firstDate)
    .reduce(getLaterDate);
  if (countDaysBetween(firstDate, lastTradeDate) < MIN_XIRR_SPAN_DAYS) return null;

  const flows: CashFlow[] = [];
  snapshots.forEach(({ contributionUsd }, day) => {
    if (day === snapshots.length - 1)
      flows.push({ day, amount: totalValueUsd.minus(contributionUsd).toNumber() });
    else if (contributionUsd !== '0') flows.push({ day, amount: -Number(contributionUsd) });
  });
  return solveXirr(flows);
}

function sumValues(positions: readonly Position[]): Decimal {
  return sumDecimals(positions.map(position => position.valueUsd));
}

function calculateAllocation(
  positions: readonly Position[],
  assetsUsd: Decimal,
): AllocationSlice[] {
  return ASSET_CLASSES.map(assetClass => {
    const valueUsd = sumValues(positions.filter(({ asset }) => asset.assetClass === assetClass));
    return { assetClass, valueUsd, sharePct: getPercentage(valueUsd, assetsUsd) ?? 0 };
  })
    .filter(slice => slice.valueUsd.gt(0))
    .sort((left, right) => right.sharePct - left.sharePct);
}

export const summarizePortfolio = memoizeByIdentity((portfolio: Portfolio): Summary => {
  const { snapshots } = portfolio;
  const positions = listPositions(portfolio).filter(position => position.rate !== null);
  const holdings = positions.map(position => position.holding);
  const ownedPositions = positions.filter(({ asset }) => !asset.isLiability);
  const totalValueUsd = sumValues(positions);
  const assetsUsd = sumValues(ownedPositions);
  const totalInvestedUsd = sumDecimals(
    ownedPositions.map(({ holding }) => holding.ledger.investedUsd),
  );
  const realizedPnlUsd = sumDecimals(positions.map(position => position.realizedPnlUsd));
  const unrealizedPnlUsd = sumDecimals(positions.map(position => position.unrealizedPnlUsd));
  const pnlUsd = realizedPnlUsd.plus(unrealizedPnlUsd);
  return {
    totalValueUsd,
    totalInvestedUsd,
    netContributionUsd: totalValueUsd.minus(pnlUsd),
    realizedPnlUsd,
    unrealizedPnlUsd,
    pnlUsd,
    pnlPct: getPercentage(pnlUsd, totalInvestedUsd),
    xirr: calculateXirr(holdings, snapshots, totalValueUsd),
    timeWeightedReturn: (snapshots.at(-1)?.marketIndex ?? 1) - 1,
    maxDrawdown: findMaxDrawdown(snapshots, snapshot => Number(snapshot.totalValueUsd)),
    marketDrawdown: findMaxDrawdown(snapshots, snapshot => snapshot.marketIndex),
    habit: calculateHabit([...portfolio.holdings.values()], getValuationDate(portfolio)),
    allocation: calculateAllocation(ownedPositions, assetsUsd),
    assetsUsd,
    liabilitiesUsd: totalValueUsd.minus(assetsUsd),
  };
});
