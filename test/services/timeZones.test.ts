/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { summarizePortfolio } from '../../src/domain/summary';
import { calculateTaxYear, listTaxYears } from '../../src/domain/tax';
import { saveTrade } from '../../src/services/trades';
import {
  exportText,
  getPortfolio,
  getTotalValue,
  importText,
  SUCCESS,
} from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { createAsset, createBuy, createSell } from '../support/records';

function openWithTrades(time, ...trades) {
  return openTestContext({ time, records: { assets: [createAsset()], trades } });
}

function listSnapshotDates(context) {
  return getPortfolio(context).snapshots.map(snapshot => snapshot.date);
}

describe.each([
  ['Pacific/Auckland', -780],
  ['America/New_York', 300],
  ['America/Los_Angeles', 480],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeEach(() => setTimeZone(timeZone));

  it('runs with the offset of that zone', () => {
    expect(new Date('2025-01-15T12:00').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });

  it('keeps a sell of January 1 in its tax year through a backup', async () => {
    const context = await openWithTrades('2025-01-01T00:30', createBuy('2024-06-03', 1, 10));
    await saveTrade(context, createSell('2025-01-01', 1, 15));
    await importText(context, await exportText(context));
    const { sales, gainUsd } = calculateTaxYear(getPortfolio(context), 2025);
    expect(listTaxYears(getPortfolio(context))).toEqual([2025]);
    expect(sales).toMatchObject([{ trade: { tradeDate: '2025-01-01' } }]);
    expect(gainUsd.toFixed()).toBe('5');
  });

  it.each(['06:30', '23:30'])('takes today from the local calendar at %s', async time => {
    const context = await openWithTrades(`2025-04-10T${time}`);
    expect(await saveTrade(context, createBuy('2025-04-10', 1, 900))).toEqual(SUCCESS);
    expect(getTotalValue(context)).toBe('900');
    expect(listSnapshotDates(context)).toEqual(['2025-04-10']);
  });

  it.each([
    ['2024-03-09', '2024-03-10', '2024-03-11'],
    ['2024-11-02', '2024-11-03', '2024-11-04'],
    ['2024-04-06', '2024-04-07', '2024-04-08'],
    ['2024-09-28', '2024-09-29', '2024-09-30'],
  ])('counts three days from %s across a daylight saving date', async (...dates) => {
    const context = await openWithTrades(`${dates[2]}T00:00`, createBuy(dates[0], 1, 10));
    expect(summarizePortfolio(getPortfolio(context)).habit.dcaDayCount).toBe(3);
    expect(listSnapshotDates(context)).toEqual(dates);
  });
});

it('still counts a trade after a flight back across the date line', async () => {
  setTimeZone('Pacific/Auckland');
  const context = await openWithTrades('2025-04-10T06:30', createBuy('2025-04-10', 1, 900));
  setTimeZone('America/Los_Angeles');
  await saveTrade(context, createBuy('2025-04-09', 1, 900));
  expect(getPortfolio(context).today).toBe('2025-04-09');
  expect(getTotalValue(context)).toBe('1800');
});
