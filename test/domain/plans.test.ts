import { getPlannedTradeId, listPlanStatuses } from '../../src/domain/plans';
import { buildTestPortfolio } from '../support/buildTestPortfolio';
import { createAsset, createBuy, createPlan } from '../support/records';

function getStatus(plan, records = {}) {
  return listPlanStatuses(buildTestPortfolio({ plans: [plan], ...records }, '2025-06-15'))[0];
}

it.each([
  ['daily', '2025-06-14', ['2025-06-14', '2025-06-15'], '2025-06-16'],
  ['weekly', '2025-06-02', ['2025-06-02', '2025-06-09'], '2025-06-16'],
  ['biweekly', '2025-05-26', ['2025-05-26', '2025-06-09'], '2025-06-23'],
  ['monthly', '2025-03-31', ['2025-03-31', '2025-04-30', '2025-05-31'], '2025-06-30'],
  ['weekly', '2025-07-01', [], '2025-07-01'],
])('schedules a %s plan from %s', (frequency, startDate, dueDates, nextDate) => {
  expect(getStatus(createPlan(startDate, frequency))).toMatchObject({ dueDates, nextDate });
});

it('has nothing due before dueFromDate', () => {
  const plan = createPlan('2001-01-31', 'monthly', { dueFromDate: '2025-05-01' });
  expect(getStatus(plan).dueDates).toEqual(['2025-05-31']);
});

it('passes over a skipped date', () => {
  const plan = createPlan('2025-06-02', 'weekly', { skippedDates: ['2025-06-02'] });
  expect(getStatus(plan).dueDates).toEqual(['2025-06-09']);
});

it.each([
  ['is not due once logged', false, []],
  ['is due again once its trade is deleted', true, ['2025-06-09']],
])('a date %s', (_, deleted, dueDates) => {
  const plan = createPlan('2025-06-09', 'weekly');
  const id = getPlannedTradeId(plan.id, '2025-06-09');
  const trades = [createBuy('2025-06-10', 1, 50, { id, deleted })];
  expect(getStatus(plan, { trades }).dueDates).toEqual(dueDates);
});

it('has nothing due while paused', () => {
  expect(getStatus(createPlan('2025-06-02', 'weekly', { isPaused: true })).dueDates).toEqual([]);
});

it('omits the plan of a deleted asset', () => {
  const assets = [createAsset({ deleted: true })];
  expect(getStatus(createPlan('2025-06-02', 'weekly'), { assets })).toBeUndefined();
});
