import type { TFunction } from 'i18next';
import { isCash, type Asset, type CustomType } from '../../domain/records';
import type { DecimalValue } from '../../domain/decimal';
import type { Localizer } from '../../i18n/formatter';

type AssetKind = 'crypto' | 'stock' | 'loan' | CustomType;

export function getAssetKind(
  asset: Pick<Asset, 'assetClass' | 'customType' | 'isLiability'>,
): AssetKind {
  if (asset.assetClass !== 'custom') return asset.assetClass;
  return asset.isLiability ? 'loan' : (asset.customType ?? 'other');
}

/** Selects the words for a buy and a sell: cash is deposited, and a liability borrowed. */
export function getWording(asset: Asset): 'default' | 'cash' | 'liability' {
  if (asset.isLiability) return 'liability';
  return isCash(asset) ? 'cash' : 'default';
}

export function describeAsset(t: TFunction, asset: Asset): string {
  const kind = t(`assets.kinds.${getAssetKind(asset)}`);
  return asset.symbol ? `${asset.symbol} · ${kind}` : `${kind} · ${asset.currency}`;
}

export function describeQuantity(
  { formatQuantity }: Localizer,
  asset: Asset,
  quantity: DecimalValue,
): string {
  return [formatQuantity(quantity), asset.symbol].filter(Boolean).join(' ');
}
