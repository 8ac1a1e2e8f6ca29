import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coins from 'lucide-react-native/icons/coins';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import type { Asset } from '../../domain/records';
import IconTile from '../common/IconTile';
import { getAssetKind } from './assetPresentation';

type Props = { asset: Pick<Asset, 'assetClass' | 'customType' | 'isLiability' | 'symbol'> };

const KIND_ICONS = {
  crypto: Coins,
  stock: ChartCandlestick,
  cash: Banknote,
  fund: ChartPie,
  property: House,
  privateEquity: Briefcase,
  loan: Landmark,
  other: Gem,
};

export default function AssetBadge({ asset }: Props) {
  const ticker =
    asset.assetClass === 'custom' ? undefined : /^[A-Za-z0-9]{1,4}/.exec(asset.symbol ?? '')?.[0];
  return (
    <IconTile
      symbol={ticker?.toUpperCase() ?? KIND_ICONS[getAssetKind(asset)]}
      color={asset.isLiability ? 'loss' : asset.assetClass}
    />
  );
}
