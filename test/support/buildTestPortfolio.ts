import { buildPortfolio } from '../../src/domain/portfolio';
import { findPosition } from '../../src/domain/positions';
import { ASSET_ID, createAsset } from './records';

/** Builds a portfolio that has the default asset unless `records` lists others. */
export function buildTestPortfolio(records, today = '2025-06-15') {
  return buildPortfolio({ assets: [createAsset()], ...records }, today);
}

export function getLedger(portfolio, assetId = ASSET_ID) {
  return portfolio.holdings.get(assetId).ledger;
}

export function listDailyValues(portfolio) {
  return portfolio.snapshots.map(snapshot => snapshot.totalValueUsd);
}

/** Replaces the decimals among an object's properties with their plain strings. */
export function formatDecimals(figures) {
  const format = value => (typeof value === 'object' && value?.toFixed ? value.toFixed() : value);
  return Object.fromEntries(Object.entries(figures).map(([key, value]) => [key, format(value)]));
}

export function describePosition(portfolio, assetId = ASSET_ID) {
  return formatDecimals(findPosition(portfolio, assetId));
}

export function createLoan(overrides = {}) {
  return createAsset({ id: 'loan', assetClass: 'custom', isLiability: true, ...overrides });
}

export function createCash(overrides = {}) {
  return createAsset({ id: 'cash', assetClass: 'custom', customType: 'cash', ...overrides });
}
