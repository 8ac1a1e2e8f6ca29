import { z } from 'zod';
import { currencySchema, nameSchema, optionalNameSchema } from '../../domain/fieldSchemas';
import { USD } from '../../domain/currencies';
import { hasRate, type RateHistory } from '../../domain/rates';
import type { Asset, AssetClass, CustomType } from '../../domain/records';
import { parseFields } from '../forms/parseFields';
import type { TypedNumbers } from '../../hooks/useTypedNumbers';
import type { AssetInput } from '../../services/assets';

export const CUSTOM_PRESETS = [
  'cash',
  'fund',
  'property',
  'privateEquity',
  'loan',
  'other',
] as const;

export type AssetFormValues = {
  assetClass: AssetClass;
  /** Applies to the custom class. A loan is a liability. */
  preset: CustomType | 'loan';
  name: string;
  symbol: string;
  currency: string;
  usdPerUnit: string;
  priceMode: Asset['priceMode'];
  feedId: string;
  price: string;
};
export type AssetFormOutput = Omit<AssetInput, 'id'>;

export function getAssetFormValues(asset: Asset | undefined): AssetFormValues {
  return {
    assetClass: asset?.assetClass ?? 'crypto',
    preset: asset?.isLiability ? 'loan' : (asset?.customType ?? (asset ? 'other' : 'cash')),
    name: asset?.name ?? '',
    symbol: asset?.symbol ?? '',
    currency: asset?.currency ?? USD,
    usdPerUnit: '',
    priceMode: asset?.priceMode ?? 'manual',
    feedId: asset?.feedId ?? '',
    price: '',
  };
}

/** Decides which fields the form shows; a hidden field's value is neither checked nor saved. */
export function getVisibleFields({
  assetClass,
  preset,
  priceMode,
}: Pick<AssetFormValues, 'assetClass' | 'preset' | 'priceMode'>) {
  const isMoney = assetClass === 'custom' && (preset === 'cash' || preset === 'loan');
  return { hasPrice: !isMoney, hasFeed: assetClass === 'crypto' && priceMode === 'feed' };
}

export function createAssetFormSchema(numbers: TypedNumbers, rates: RateHistory) {
  const ignored = z.string().transform(() => undefined);
  return z.custom<AssetFormValues>().transform((values, context): AssetFormOutput => {
    const { assetClass, preset } = values;
    const { hasPrice, hasFeed } = getVisibleFields(values);
    const fields = parseFields(
      z.object({
        name: nameSchema,
        symbol: hasPrice ? optionalNameSchema : ignored,
        currency: currencySchema,
        feedId: hasFeed ? nameSchema : ignored,
        price: hasPrice && values.price.trim() !== '' ? numbers.numberSchema : ignored,
        usdPerUnit: hasRate(rates, values.currency) ? ignored : numbers.positiveSchema,
      }),
      values,
      context,
    );
    if (!fields) return z.NEVER;
    return {
      ...fields,
      assetClass,
      symbol: fields.symbol ?? null,
      feedId: fields.feedId ?? null,
      priceMode: hasFeed ? 'feed' : 'manual',
      customType: assetClass === 'custom' && preset !== 'loan' ? preset : null,
      isLiability: assetClass === 'custom' && preset === 'loan',
    };
  });
}
