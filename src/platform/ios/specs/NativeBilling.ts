import { TurboModuleRegistry, type TurboModule } from 'react-native';

type StoreProduct = { displayPrice: string; periodUnit: string; periodUnitCount: number };

/** A transaction that StoreKit has verified. `expiresAt` is an ISO timestamp. */
export type StoreTransaction = { productId: string; expiresAt?: string };

type StorePurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'cancelled' | 'pending' };

/** StoreKit 2. A rejection has the code `userCancelled` or `storeError`. */
export interface Spec extends TurboModule {
  /** Resolves null when the store lists no subscription with `productId`. */
  getProduct(productId: string): Promise<StoreProduct | null>;
  purchase(productId: string): Promise<StorePurchaseResult>;
  /** Prompts for an App Store sign-in, then downloads the account's transactions. */
  syncTransactions(): Promise<void>;
  getCurrentEntitlements(): Promise<StoreTransaction[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
