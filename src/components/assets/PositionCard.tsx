import { useMemo } from 'react';
import { View } from 'react-native';
import type { Portfolio } from '../../domain/portfolio';
import { getPercentage, type Position } from '../../domain/positions';
import { createPriceSeries } from '../../domain/priceSeries';
import { isAmountOnly } from '../../domain/tradeEntry';
import { useLocalizer } from '../../store/FormatterContext';
import LineChart from '../charts/LineChart';
import Caption from '../common/Caption';
import Card from '../common/Card';
import GainLine from '../common/GainLine';
import HeroAmount from '../common/HeroAmount';
import { describeQuantity } from './assetPresentation';

type Props = { portfolio: Portfolio; position: Position };

export default function PositionCard({ portfolio, position }: Props) {
  const localizer = useLocalizer();
  const { t, formatMoney, formatPrice, formatDate } = localizer;
  const { asset, holding, isClosed, rate } = position;
  const hasChart = rate !== null && !isAmountOnly(position) && !asset.isLiability;
  const series = useMemo(
    () => (hasChart ? createPriceSeries(portfolio, holding) : null),
    [hasChart, portfolio, holding],
  );
  const describePrice = (price = NaN) =>
    Number.isFinite(price) ? formatPrice(String(price), asset.currency) : '–';
  const quantity = describeQuantity(localizer, asset, position.quantity);
  const quantityLabel = asset.symbol ? quantity : t('assets.quantityHeld', { quantity });
  const amountLabel = t(asset.isLiability ? 'assets.owed' : 'assets.balance', {
    amount: formatMoney(position.quantity, { currency: asset.currency }),
  });

  return (
    <Card isHighlighted>
      <View>
        <Caption>{isAmountOnly(position) ? amountLabel : quantityLabel}</Caption>
        <HeroAmount text={rate ? formatMoney(position.valueUsd) : '–'} />
        {isClosed ? (
          <GainLine
            gainUsd={position.realizedPnlUsd}
            percentage={null}
            label={t('assets.realizedLabel')}
          />
        ) : (
          <GainLine
            gainUsd={position.unrealizedPnlUsd}
            percentage={rate && getPercentage(position.unrealizedPnlUsd, position.costBasisUsd)}
            label={t('assets.unrealizedLabel')}
          />
        )}
      </View>
      {series && (
        <LineChart
          series={series}
          currency={asset.currency}
          valueLabel={t('prices.price')}
          baselineLabel={t('assets.averageCost')}
          markedIndexes={series.sellIndexes}
          spokenSummary={t('assets.chartSummary', {
            date: formatDate(series.startDate),
            start: describePrice(series.values.find(Number.isFinite)),
            end: describePrice(series.values.at(-1)),
          })}
          getReadings={index => [
            { label: t('prices.price'), value: describePrice(series.values[index]) },
            { label: t('assets.averageCost'), value: describePrice(series.baseline[index]) },
          ]}
        />
      )}
    </Card>
  );
}
