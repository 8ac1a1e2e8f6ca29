import type { TFunction } from 'i18next';
import type { Asset } from '../../domain/records';
import type { Option } from '../overlays/OptionSheet';
import AssetBadge from './AssetBadge';
import { describeAsset } from './assetPresentation';

export function createAssetOption<Value>(t: TFunction, asset: Asset, value: Value): Option<Value> {
  return {
    value,
    title: asset.name,
    subtitle: describeAsset(t, asset),
    leading: <AssetBadge asset={asset} />,
  };
}
