export type Entitlement = {
  tier: 'free' | 'pro';
  /** ISO timestamp. In the past during a billing grace period, so it never decides the tier. */
  proExpiresAt: string | null;
};

export type Product = {
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  period: 'month' | 'year';
};

export type PurchaseOutcome =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

export type RestoreOutcome =
  { status: 'completed'; entitlement: Entitlement } | { status: 'cancelled' };

/** App Store billing. Every method rejects on a store error. */
export interface Billing {
  /** Resolves null when the store does not list the product. */
  getProduct(): Promise<Product | null>;
  purchase(): Promise<PurchaseOutcome>;
  /** May prompt for an App Store sign-in. */
  restore(): Promise<RestoreOutcome>;
  /** Reads the device's verified transactions without a prompt. */
  getEntitlement(): Promise<Entitlement>;
}
