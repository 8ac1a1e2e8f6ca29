import { nativeBilling, nativeNetInfo } from './mockNativeModules';
import { billing } from '../../src/platform/ios/billing';

const PRODUCT = { displayPrice: '19,99 €', periodUnit: 'year', periodUnitCount: 1 };
const TRANSACTION = { productId: 'app.evenpace.pro', expiresAt: '2020-01-01T00:00:00Z' };
const PRO = { tier: 'pro', proExpiresAt: '2020-01-01T00:00:00Z' };
const FREE = { tier: 'free', proExpiresAt: null };
const CANCELLATION = Object.assign(new Error('Cancelled'), { code: 'userCancelled' });
const STORE_ERROR = Object.assign(new Error('Network error'), { code: 'storeError' });

beforeEach(() => {
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi' });
  nativeBilling.getProduct.mockResolvedValue(PRODUCT);
  nativeBilling.getCurrentEntitlements.mockResolvedValue([]);
  nativeBilling.syncTransactions.mockReset();
});

describe('getProduct', () => {
  test("returns the store's price and period", async () => {
    expect(await billing.getProduct()).toEqual({ displayPrice: '19,99 €', period: 'year' });
  });

  test('resolves null when the store does not list the product', async () => {
    nativeBilling.getProduct.mockResolvedValue(null);

    expect(await billing.getProduct()).toBeNull();
  });

  test('rejects a period other than one month or one year', async () => {
    nativeBilling.getProduct.mockResolvedValue({
      ...PRODUCT,
      periodUnit: 'month',
      periodUnitCount: 3,
    });

    await expect(billing.getProduct()).rejects.toThrow('3 month');
  });
});

describe('purchase', () => {
  test('grants Pro for a completed purchase', async () => {
    nativeBilling.purchase.mockResolvedValue({ status: 'purchased', transaction: TRANSACTION });

    expect(await billing.purchase()).toEqual({ status: 'purchased', entitlement: PRO });
  });

  test.each(['pending', 'cancelled'])('grants nothing for a %s purchase', async status => {
    nativeBilling.purchase.mockResolvedValue({ status });

    expect(await billing.purchase()).toEqual({ status });
  });

  test('resolves cancelled when the user dismisses the sign-in prompt', async () => {
    nativeBilling.purchase.mockRejectedValue(CANCELLATION);

    expect(await billing.purchase()).toEqual({ status: 'cancelled' });
  });

  test('rejects on a store error', async () => {
    nativeBilling.purchase.mockRejectedValue(STORE_ERROR);

    await expect(billing.purchase()).rejects.toBe(STORE_ERROR);
  });
});

describe('restore', () => {
  test('returns the entitlement that the sync downloaded', async () => {
    nativeBilling.syncTransactions.mockImplementation(async () => {
      nativeBilling.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
    });

    expect(await billing.restore()).toEqual({ status: 'completed', entitlement: PRO });
  });

  test('completes with the free tier when there is nothing to restore', async () => {
    expect(await billing.restore()).toEqual({ status: 'completed', entitlement: FREE });
  });

  test('resolves cancelled when the user dismisses the sign-in prompt', async () => {
    nativeBilling.syncTransactions.mockRejectedValue(CANCELLATION);

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  test('rejects on a store error', async () => {
    nativeBilling.syncTransactions.mockRejectedValue(STORE_ERROR);

    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('getEntitlement', () => {
  test('keeps Pro during a grace period, when the expiry is in the past', async () => {
    nativeBilling.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual(PRO);
  });

  test('returns Pro from the cached transaction while offline', async () => {
    nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'none' });
    nativeBilling.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);

    expect(await billing.getEntitlement()).toEqual(PRO);
  });

  test('ignores the transactions of other products', async () => {
    nativeBilling.getCurrentEntitlements.mockResolvedValue([{ productId: 'app.evenpace.other' }]);

    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test('returns the free tier without a sign-in prompt when the store is reachable', async () => {
    expect(await billing.getEntitlement()).toEqual(FREE);
    expect(nativeBilling.syncTransactions).not.toHaveBeenCalled();
  });

  test('rejects instead of downgrading while offline', async () => {
    nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'none' });

    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });

  test('rejects instead of downgrading on a connection that cannot reach the store', async () => {
    nativeBilling.getProduct.mockRejectedValue(STORE_ERROR);

    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });
});
