import type { Entitlement, Product } from '../platform/Billing';
import { saveSettings } from './mutation';
import type { ServiceContext } from './ServiceContext';

export type PurchaseResult =
  'purchased' | 'restored' | 'cancelled' | 'pending' | 'failed' | 'nothingToRestore';

/** A failed save is repaired by the next `refreshEntitlement`, since the store is the authority. */
async function applyEntitlement(
  context: ServiceContext,
  { tier, proExpiresAt }: Entitlement,
): Promise<void> {
  const { settings } = context.store.getState();
  if (settings.tier !== tier || settings.proExpiresAt !== proExpiresAt)
    await saveSettings(context, { tier, proExpiresAt });
}

/** Resolves null when the store cannot be reached or does not list the product. */
export function loadProduct(context: ServiceContext): Promise<Product | null> {
  return context.dependencies.billing.getProduct().catch(() => null);
}

export async function purchasePro(context: ServiceContext): Promise<PurchaseResult> {
  const outcome = await context.dependencies.billing.purchase().catch(() => null);
  if (!outcome) return 'failed';
  if (outcome.status !== 'purchased') return outcome.status;
  if (outcome.entitlement.tier !== 'pro') return 'failed';
  await applyEntitlement(context, outcome.entitlement);
  return 'purchased';
}

export async function restorePro(context: ServiceContext): Promise<PurchaseResult> {
  const outcome = await context.dependencies.billing.restore().catch(() => null);
  if (!outcome) return 'failed';
  if (outcome.status === 'cancelled') return 'cancelled';
  if (outcome.entitlement.tier !== 'pro') return 'nothingToRestore';
  await applyEntitlement(context, outcome.entitlement);
  return 'restored';
}

/** Follows the store's entitlement. A store error, or being offline, never downgrades. */
export async function refreshEntitlement(context: ServiceContext): Promise<void> {
  const { billing, network } = context.dependencies;
  const settingsBefore = context.store.getState().settings;
  const entitlement = await billing.getEntitlement().catch(() => null);
  if (!entitlement) return;
  if (entitlement.tier === 'free') {
    const isOffline = await network.isOffline();
    // The purchase sheet closing triggers this check, whose answer may predate the purchase.
    const wasUpgradedMeanwhile = settingsBefore.tier !== context.store.getState().settings.tier;
    if (isOffline || wasUpgradedMeanwhile) return;
  }
  await applyEntitlement(context, entitlement);
}
