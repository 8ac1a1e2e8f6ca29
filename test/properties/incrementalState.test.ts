import fc from 'fast-check';
import { createReport } from '../../dev/report/createReport';
import { Decimal } from '../../src/domain/decimal';
import { buildPortfolio, getValuationDate } from '../../src/domain/portfolio';
import { listRecords } from '../../src/domain/records';
import { summarizePortfolio } from '../../src/domain/summary';
import { readPortfolio } from '../../src/storage/portfolioRows';
import { exportText, getPortfolio, importText, SUCCESS } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';
import { openAfterOperations, operationsArbitrary, runOperation, SEED } from './operations';
import { createOracle } from './oracle';

function assertAfterOperations(assertContext) {
  const property = fc.asyncProperty(operationsArbitrary, async operations =>
    assertContext(await openAfterOperations(operations)),
  );
  return fc.assert(property, { seed: SEED, numRuns: 50 });
}

function describeDerivedState({ holdings, rates, snapshots }) {
  return {
    ledgers: Object.fromEntries([...holdings].map(([id, holding]) => [id, holding.ledger])),
    rates: Object.fromEntries(rates),
    snapshots: snapshots.map(snapshot => ({ ...snapshot, source: undefined })),
  };
}

function expectNearlyEqual(actual, expected) {
  expect(expected.minus(actual).abs().toNumber()).toBeLessThan(1e-15);
}

it('stores and publishes the same state as a rebuild from scratch, after every operation', () => {
  const property = fc.asyncProperty(operationsArbitrary, async operations => {
    const context = await openAfterOperations([]);
    for (const operation of operations) {
      await runOperation(context, operation);
      const published = getPortfolio(context);
      const stored = await readPortfolio(context.repository, published.today);
      const rebuilt = buildPortfolio(listRecords(stored.records), published.today);
      expect(describeDerivedState(stored)).toEqual(describeDerivedState(rebuilt));
      expect(describeDerivedState(published)).toEqual(describeDerivedState(rebuilt));
    }
  });
  return fc.assert(property, { seed: SEED, numRuns: 50 });
});

it('agrees with the brute-force oracle on every day', () =>
  assertAfterOperations(context => {
    const { records, snapshots } = getPortfolio(context);
    const oracle = createOracle(listRecords(records));
    expect(snapshots[0]?.date).toBe(oracle.firstDate);
    for (const snapshot of snapshots) {
      const { value, net } = oracle.calculateTotals(snapshot.date);
      expectNearlyEqual(snapshot.totalValueUsd, value);
      expectNearlyEqual(snapshot.netContributionUsd, net);
    }
  }));

it('agrees with the brute-force oracle on FIFO gains', () =>
  assertAfterOperations(context => {
    const portfolio = getPortfolio(context);
    const oracle = createOracle(listRecords(portfolio.records));
    const { value, net, costBasis } = oracle.calculateTotals(getValuationDate(portfolio));
    const summary = summarizePortfolio(portfolio);
    expectNearlyEqual(summary.realizedPnlUsd, costBasis.minus(net));
    expectNearlyEqual(summary.unrealizedPnlUsd, value.minus(costBasis));
  }));

it('keeps P&L exactly equal to value less net contributions', () =>
  assertAfterOperations(context => {
    const { snapshots } = getPortfolio(context);
    for (const { totalValueUsd, netContributionUsd, pnlUsd } of snapshots) {
      expect(new Decimal(totalValueUsd).minus(netContributionUsd).toFixed()).toBe(pnlUsd);
    }
    const { realizedPnlUsd, unrealizedPnlUsd } = summarizePortfolio(getPortfolio(context));
    expect(realizedPnlUsd.plus(unrealizedPnlUsd).toFixed()).toBe(snapshots.at(-1)?.pnlUsd ?? '0');
  }));

it('imports every export with an identical report and history', () =>
  assertAfterOperations(async source => {
    const target = await openTestContext({
      time: source.dependencies.clock.getNow().toISOString(),
    });
    expect(await importText(target, await exportText(source))).toEqual(SUCCESS);
    expect(createReport(getPortfolio(target))).toEqual(createReport(getPortfolio(source)));
    expect(describeDerivedState(getPortfolio(target))).toEqual(
      describeDerivedState(getPortfolio(source)),
    );
  }));
