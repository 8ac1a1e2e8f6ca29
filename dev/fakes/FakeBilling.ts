import type {
  Billing,
  Entitlement,
  Product,
  PurchaseOutcome,
  RestoreOutcome,
} from '../../src/platform/Billing';

export const BILLING_MODES = [
  'success',
  'cancel',
  'pending',
  'failure',
  'unavailable',
  'loading',
] as const;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', proExpiresAt: null };
export const PRO_ENTITLEMENT: Entitlement = {
  tier: 'pro',
  proExpiresAt: '2099-01-01T00:00:00.000Z',
};

export class FakeBilling implements Billing {
  mode: (typeof BILLING_MODES)[number] = 'success';
  entitlement = FREE_ENTITLEMENT;

  constructor(private readonly onPurchase?: () => void) {}

  getProduct(): Promise<Product | null> {
    if (this.mode === 'loading') return new Promise(() => undefined);
    return Promise.resolve(
      this.mode === 'unavailable' ? null : { displayPrice: '$19.99', period: 'year' },
    );
  }

  purchase(): Promise<PurchaseOutcome> {
    if (this.mode === 'cancel') return Promise.resolve({ status: 'cancelled' });
    if (this.mode === 'pending') return Promise.resolve({ status: 'pending' });
    if (this.mode === 'success') {
      this.entitlement = PRO_ENTITLEMENT;
      this.onPurchase?.();
    }
    return this.getEntitlement().then(entitlement => ({ status: 'purchased', entitlement }));
  }

  restore(): Promise<RestoreOutcome> {
    if (this.mode === 'cancel') return Promise.resolve({ status: 'cancelled' });
    return this.getEntitlement().then(entitlement => ({ status: 'completed', entitlement }));
  }

  getEntitlement(): Promise<Entitlement> {
    if (this.mode === 'failure')
      return Promise.reject(new Error('Store error because mode is failure'));
    return Promise.resolve(this.entitlement);
  }
}
