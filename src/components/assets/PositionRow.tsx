import type { ReactNode } from 'react';
import { isAmountOnly } from '../../domain/tradeEntry';
import type { Position } from '../../domain/positions';
import { useLocalizer } from '../../store/FormatterContext';
import Caption from '../common/Caption';
import { getGainColor } from '../common/getGainColor';
import ListRow from '../common/ListRow';
import SwipeToDelete from '../common/SwipeToDelete';
import AgedCaption from './AgedCaption';
import AssetBadge from './AssetBadge';
import { describeAsset, describeQuantity } from './assetPresentation';

type Props = { position: Position; onOpen: () => void; onDelete: () => unknown };

export default function PositionRow({ position, onOpen, onDelete }: Props) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatGain } = localizer;
  const { asset, holding, isClosed, rate } = position;
  const gainUsd = isClosed ? position.realizedPnlUsd : position.unrealizedPnlUsd;
  const showsGain =
    !isClosed &&
    !position.quantity.isZero() &&
    rate !== null &&
    !(isAmountOnly(position) && gainUsd.isZero());

  function renderSubtitle(): ReactNode {
    const quantity = describeQuantity(localizer, asset, position.quantity);
    if (holding.ledger.oversoldTrades.length > 0)
      return <Caption color="loss">{t('assets.oversoldFlag')}</Caption>;
    if (!rate)
      return <Caption color="caution">{t('assets.noRate', { currency: asset.currency })}</Caption>;
    if (holding.trades.length === 0) return t('assets.noTrades');
    if (isClosed || isAmountOnly(position)) return describeAsset(t, asset);
    if (!position.price)
      return <Caption color="caution">{`${quantity} · ${t('prices.none')}`}</Caption>;
    return <AgedCaption text={quantity} time={position.priceTime} />;
  }

  const figures = isClosed
    ? {
        value: formatGain(gainUsd),
        valueColor: getGainColor(gainUsd),
        detail: t('assets.realizedLabel'),
      }
    : {
        value: rate ? formatMoney(position.valueUsd) : '–',
        detail: showsGain ? formatGain(gainUsd) : undefined,
        detailColor: getGainColor(gainUsd, 'textSecondary'),
      };

  return (
    <SwipeToDelete
      onDelete={onDelete}
      onPress={onOpen}
      renderRow={onPress => (
        <ListRow
          leading={<AssetBadge asset={asset} />}
          title={asset.name}
          subtitle={renderSubtitle()}
          {...figures}
          onPress={onPress}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={onDelete}
        />
      )}
    />
  );
}
