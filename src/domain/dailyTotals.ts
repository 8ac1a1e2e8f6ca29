import { fromDayNumber, toDayNumber } from './dates';
import { addDecimals, Decimal, sumDecimals, ZERO } from './decimal';
import type { Holding } from './holding';
import { countThroughDate } from './ordering';
import { findValuationRate, type RateHistory } from './rates';
import { convertToUsd } from './tradeAmounts';
import { listValueChanges } from './valueChanges';

export type DailyTotals = {
  date: string;
  totalValueUsd: string;
  netContributionUsd: string;
  pnlUsd: string;
  /** The cost of the day's buys less the proceeds of its sells. */
  contributionUsd: string;
  /** Yesterday's holdings at today's prices and rates ÷ the same at yesterday's; no liabilities. */
  marketFactor: number;
};

type DayChange = { marketChange: Decimal; tradeChange: Decimal; contributionUsd: Decimal };

/** The holdings that share a currency and a sign, summed so that a day costs O(groups). */
type HoldingGroup = {
  currency: string;
  isLiability: boolean;
  value: Decimal;
  valueUsd: Decimal;
  changesByDate: Map<string, DayChange>;
};

const NO_CHANGE: DayChange = { marketChange: ZERO, tradeChange: ZERO, contributionUsd: ZERO };

function addChanges(left: DayChange, right: DayChange): DayChange {
  return {
    marketChange: addDecimals(left.marketChange, right.marketChange),
    tradeChange: addDecimals(left.tradeChange, right.tradeChange),
    contributionUsd: addDecimals(left.contributionUsd, right.contributionUsd),
  };
}

function getRate(rates: RateHistory, currency: string, date: string): string {
  const rate = findValuationRate(rates, currency, date);
  if (!rate) throw new Error(`No rate for currency ${currency} on date ${date}`);
  return rate.usdPerUnit;
}

function groupHoldings(
  holdings: readonly Holding[],
  rates: RateHistory,
  baseDate: string,
  endDate: string,
): HoldingGroup[] {
  const groups = new Map<string, HoldingGroup>();
  for (const holding of holdings) {
    const { currency, isLiability } = holding.asset;
    const key = `${currency} ${isLiability}`;
    let group = groups.get(key);
    if (!group) {
      const currencyRates = rates.get(currency) ?? [];
      const laterRates = currencyRates.slice(countThroughDate(currencyRates, baseDate));
      const changesByDate = new Map(laterRates.map(rate => [rate.date, NO_CHANGE]));
      group = { currency, isLiability, value: ZERO, valueUsd: ZERO, changesByDate };
      groups.set(key, group);
    }
    const { baseValue, changes } = listValueChanges(holding, rates, baseDate, endDate);
    group.value = group.value.plus(baseValue);
    for (const change of changes) {
      const sum = group.changesByDate.get(change.date);
      group.changesByDate.set(change.date, sum ? addChanges(sum, change) : change);
    }
  }
  return [...groups.values()].map(group => ({
    ...group,
    valueUsd: convertToUsd(group.value, getRate(rates, group.currency, baseDate)),
  }));
}

/** Derives net contributions on the base date from the ledgers' totals and the later changes. */
function getBaseNetContribution(
  holdings: readonly Holding[],
  groups: readonly HoldingGroup[],
  baseDate: string,
): Decimal {
  if (holdings.every(({ trades }) => countThroughDate(trades, baseDate) === 0)) return ZERO;
  let net = sumDecimals(
    holdings.map(({ ledger }) => new Decimal(ledger.costBasisUsd).minus(ledger.realizedPnlUsd)),
  );
  for (const group of groups) {
    for (const { contributionUsd } of group.changesByDate.values()) {
      if (contributionUsd !== ZERO) net = net.minus(contributionUsd);
    }
  }
  return net;
}

/**
 * Sweeps trades, prices and rates once and returns the totals of every day in the range.
 * Each holding's currency must have a rate, and no trade may be later than `endDate`.
 */
export function listDailyTotals(
  holdings: readonly Holding[],
  rates: RateHistory,
  startDate: string,
  endDate: string,
): DailyTotals[] {
  const startDay = toDayNumber(startDate);
  const baseDate = fromDayNumber(startDay - 1);
  const groups = groupHoldings(holdings, rates, baseDate, endDate);
  let netContribution = getBaseNetContribution(holdings, groups, baseDate);

  function advanceToDate(date: string): DailyTotals {
    let previousAssetsUsd = ZERO;
    let revaluedAssetsUsd = ZERO;
    let totalUsd = ZERO;
    let contributionUsd = ZERO;
    for (const group of groups) {
      const previousUsd = group.valueUsd;
      let revaluedUsd = previousUsd;
      const change = group.changesByDate.get(date);
      if (change) {
        const revalued = addDecimals(group.value, change.marketChange);
        const rate = getRate(rates, group.currency, date);
        revaluedUsd = convertToUsd(revalued, rate);
        group.value = addDecimals(revalued, change.tradeChange);
        group.valueUsd = group.value === revalued ? revaluedUsd : convertToUsd(group.value, rate);
        contributionUsd = addDecimals(contributionUsd, change.contributionUsd);
      }
      if (group.isLiability) {
        totalUsd = totalUsd.minus(group.valueUsd);
      } else {
        totalUsd = addDecimals(totalUsd, group.valueUsd);
        previousAssetsUsd = addDecimals(previousAssetsUsd, previousUsd);
        revaluedAssetsUsd = addDecimals(revaluedAssetsUsd, revaluedUsd);
      }
    }
    netContribution = addDecimals(netContribution, contributionUsd);
    return {
      date,
      totalValueUsd: totalUsd.toFixed(),
      netContributionUsd: netContribution.toFixed(),
      pnlUsd: totalUsd.minus(netContribution).toFixed(),
      contributionUsd: contributionUsd.toFixed(),
      marketFactor: previousAssetsUsd.isZero()
        ? 1
        : revaluedAssetsUsd.toNumber() / previousAssetsUsd.toNumber(),
    };
  }

  const days: DailyTotals[] = [];
  for (let day = startDay, endDay = toDayNumber(endDate); day <= endDay; day++) {
    const date = fromDayNumber(day);
    const previous = days[days.length - 1];
    const isUnchanged = previous && !groups.some(group => group.changesByDate.has(date));
    days.push(
      isUnchanged
        ? { ...previous, date, contributionUsd: '0', marketFactor: 1 }
        : advanceToDate(date),
    );
  }
  return days;
}
