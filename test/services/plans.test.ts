import { getPlannedTradeId, listPlanStatuses } from '../../src/domain/plans';
import {
  catchUpPlan,
  deletePlan,
  savePlan,
  setPlanPaused,
  skipPlanDates,
} from '../../src/services/plans';
import { saveTrade } from '../../src/services/trades';
import { getPortfolio } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createPlan } from '../support/records';

const plan = createPlan('2025-06-01', 'weekly');

let context;
beforeEach(async () => {
  context = await openTestContext({ records: { assets: [createAsset()] } });
  await savePlan(context, plan);
});

function listDueDates() {
  return listPlanStatuses(getPortfolio(context)).flatMap(status => status.dueDates);
}

function logDate(date) {
  return saveTrade(context, createBuy(date, 1, 50, { id: getPlannedTradeId(plan.id, date) }));
}

it('makes past dates due without inventing a trade', () => {
  expect(listDueDates()).toEqual(['2025-06-01', '2025-06-08', '2025-06-15']);
  expect(getPortfolio(context).records.trades.size).toBe(0);
});

it('refuses an amount of zero', async () => {
  const { failure } = await savePlan(context, { ...plan, amount: '0' });
  expect(failure).toMatchObject({ field: 'amount', reason: 'notPositive' });
});

it('gives one trade when a date is logged twice', async () => {
  await logDate('2025-06-08');
  await logDate('2025-06-08');
  expect(getPortfolio(context).records.trades.size).toBe(1);
});

it('skips one date and keeps the others due', async () => {
  await skipPlanDates(context, plan.id, ['2025-06-08']);
  expect(listDueDates()).toEqual(['2025-06-01', '2025-06-15']);
});

it('keeps skipped dates when the amount changes', async () => {
  await skipPlanDates(context, plan.id, ['2025-06-01', '2025-06-15']);
  await savePlan(context, { ...plan, amount: '75' });
  expect(listDueDates()).toEqual(['2025-06-08']);
});

it('starts a changed schedule after the last logged date', async () => {
  await logDate('2025-06-15');
  await savePlan(context, { ...plan, frequency: 'daily' });
  expect(listDueDates()).toEqual([]);
});

it('never makes the dates of a pause due', async () => {
  await setPlanPaused(context, plan.id, true);
  context.dependencies.clock.setTime('2025-06-29T12:00');
  await setPlanPaused(context, plan.id, false);
  expect(listDueDates()).toEqual(['2025-06-29']);
});

it('keeps the due dates when a running plan is resumed', async () => {
  await setPlanPaused(context, plan.id, false);
  expect(listDueDates()).toEqual(['2025-06-01', '2025-06-08', '2025-06-15']);
});

it('keeps the logged trades of a deleted plan', async () => {
  await logDate('2025-06-08');
  await deletePlan(context, plan.id);
  expect(listDueDates()).toEqual([]);
  expect(await context.repository.readRows('trades')).toMatchObject([{ deleted: false }]);
});

it('refuses to change a deleted plan', async () => {
  await deletePlan(context, plan.id);
  expect((await setPlanPaused(context, plan.id, true)).failure).toEqual({ code: 'notFound' });
});

describe('catching up', () => {
  const firstBuy = createBuy('2025-06-01', 1, 50, { id: getPlannedTradeId(plan.id, '2025-06-01') });

  it('logs some dates and skips others', async () => {
    await catchUpPlan(context, plan.id, { trades: [firstBuy], skippedDates: ['2025-06-08'] });
    expect(listDueDates()).toEqual(['2025-06-15']);
  });

  it('changes nothing when one trade is invalid', async () => {
    const trades = [firstBuy, createBuy('2025-06-15', 0, 50)];
    await catchUpPlan(context, plan.id, { trades, skippedDates: ['2025-06-08'] });
    expect(listDueDates()).toEqual(['2025-06-01', '2025-06-08', '2025-06-15']);
  });
});
