import { FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../../dev/fakes/FakeBilling';
import {
  loadProduct,
  purchasePro,
  refreshEntitlement,
  restorePro,
} from '../../src/services/billing';
import { getSettings } from '../support/contextState';
import { openTestContext } from '../support/openTestContext';

async function openWithStore(tier, billingState) {
  const context = await openTestContext({ settings: { tier } });
  Object.assign(context.dependencies.billing, billingState);
  return context;
}

it.each([
  ['success', 'purchased', 'pro'],
  ['cancel', 'cancelled', 'free'],
  ['pending', 'pending', 'free'],
  ['failure', 'failed', 'free'],
])('a purchase in store mode %s is %s and leaves the tier %s', async (mode, result, tier) => {
  const context = await openWithStore('free', { mode });
  expect(await purchasePro(context)).toBe(result);
  expect(getSettings(context).tier).toBe(tier);
});

it.each([
  ['restored', 'pro', { entitlement: PRO_ENTITLEMENT }],
  ['nothingToRestore', 'free', {}],
  ['cancelled', 'free', { mode: 'cancel' }],
  ['failed', 'free', { mode: 'failure' }],
])('a restore that ends as %s leaves the tier %s', async (result, tier, billingState) => {
  const context = await openWithStore('free', billingState);
  expect(await restorePro(context)).toBe(result);
  expect(getSettings(context).tier).toBe(tier);
});

it('has no product when the store rejects', async () => {
  const context = await openWithStore('free', { getProduct: () => Promise.reject(new Error()) });
  expect(await loadProduct(context)).toBeNull();
});

describe('refreshEntitlement', () => {
  it.each([
    ['upgrades after an approved purchase', 'free', { entitlement: PRO_ENTITLEMENT }, 'pro'],
    ['downgrades after expiry', 'pro', {}, 'free'],
    ['keeps Pro on a store error', 'pro', { mode: 'failure' }, 'pro'],
  ])('%s', async (_, tier, billingState, expectedTier) => {
    const context = await openWithStore(tier, billingState);
    await refreshEntitlement(context);
    expect(getSettings(context).tier).toBe(expectedTier);
  });

  it('keeps Pro while offline', async () => {
    const context = await openWithStore('pro', {});
    context.dependencies.network.isConnected = false;
    await refreshEntitlement(context);
    expect(getSettings(context).tier).toBe('pro');
  });

  it('ignores an answer that predates a purchase', async () => {
    const context = await openWithStore('free', {});
    jest
      .spyOn(context.dependencies.billing, 'getEntitlement')
      .mockImplementationOnce(() => purchasePro(context).then(() => FREE_ENTITLEMENT));
    await refreshEntitlement(context);
    expect(getSettings(context).tier).toBe('pro');
  });
});
