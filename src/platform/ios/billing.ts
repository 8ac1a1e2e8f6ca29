import type { Billing, Entitlement } from '../Billing';
import { network } from './network';
import NativeBilling, { type StoreTransaction } from './specs/NativeBilling';

const PRO_PRODUCT_ID = 'app.evenpace.pro';

function createEntitlement(transactions: StoreTransaction[]): Entitlement {
  const transaction = transactions.find(({ productId }) => productId === PRO_PRODUCT_ID);
  return transaction
    ? { tier: 'pro', proExpiresAt: transaction.expiresAt ?? null }
    : { tier: 'free', proExpiresAt: null };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === 'userCancelled';
}

async function assertStoreIsReachable(): Promise<void> {
  if (await network.isOffline()) {
    throw new Error('The App Store is unreachable: the device is offline');
  }
  // Rejects on a connection without internet access.
  await NativeBilling.getProduct(PRO_PRODUCT_ID);
}

export const billing: Billing = {
  async getProduct() {
    const product = await NativeBilling.getProduct(PRO_PRODUCT_ID);
    if (!product) {
      return null;
    }
    const { displayPrice, periodUnit, periodUnitCount } = product;
    if (periodUnitCount !== 1 || (periodUnit !== 'month' && periodUnit !== 'year')) {
      throw new Error(
        `${PRO_PRODUCT_ID} has the period ${periodUnitCount} ${periodUnit}; expected 1 month or 1 year`,
      );
    }
    return { displayPrice, period: periodUnit };
  },

  async purchase() {
    try {
      const result = await NativeBilling.purchase(PRO_PRODUCT_ID);
      return result.status === 'purchased'
        ? { status: 'purchased', entitlement: createEntitlement([result.transaction]) }
        : result;
    } catch (error) {
      if (isCancellation(error)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },

  async restore() {
    try {
      await NativeBilling.syncTransactions();
    } catch (error) {
      if (isCancellation(error)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
    const entitlement = createEntitlement(await NativeBilling.getCurrentEntitlements());
    return { status: 'completed', entitlement };
  },

  async getEntitlement() {
    const entitlement = createEntitlement(await NativeBilling.getCurrentEntitlements());
    // An offline device misses renewals, so an absent transaction does not prove a lapse.
    if (entitlement.tier === 'free') {
      await assertStoreIsReachable();
    }
    return entitlement;
  },
};
