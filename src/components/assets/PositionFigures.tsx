import { useMemo } from 'react';
import type { Portfolio } from '../../domain/portfolio';
import type { Position } from '../../domain/positions';
import { getAverageCost } from '../../domain/priceSeries';
import { isStale } from '../../domain/prices';
import { isAmountOnly } from '../../domain/tradeEntry';
import { describeAge } from '../../i18n/describeAge';
import { useLocalizer } from '../../store/FormatterContext';
import { useNow } from '../../store/NowContext';
import Columns from '../common/Columns';
import FigureTile from '../common/FigureTile';
import { getGainColor } from '../common/getGainColor';

type Props = { portfolio: Portfolio; position: Position };

export default function PositionFigures({ portfolio, position }: Props) {
  const { t, formatMoney, formatGain, formatPrice } = useLocalizer();
  const now = useNow();
  const { asset, holding, price, priceTime, rate, realizedPnlUsd } = position;
  const averageCost = useMemo(
    () => rate && getAverageCost(portfolio, holding),
    [portfolio, holding, rate],
  );
  return (
    <>
      {!isAmountOnly(position) && (
        <Columns>
          <FigureTile
            label={
              priceTime
                ? `${t('prices.price')} · ${describeAge(t, priceTime, now, true)}`
                : t('prices.price')
            }
            labelColor={isStale(priceTime, now) ? 'caution' : undefined}
            value={price ? formatPrice(price.value, asset.currency) : t('prices.none')}
          />
          <FigureTile
            label={t('assets.averageCost')}
            value={averageCost ? formatPrice(averageCost.abs(), asset.currency) : '–'}
          />
        </Columns>
      )}
      <Columns>
        <FigureTile label={t('assets.costBasis')} value={formatMoney(position.costBasisUsd)} />
        <FigureTile
          label={t('figures.realized')}
          value={formatGain(realizedPnlUsd)}
          color={getGainColor(realizedPnlUsd)}
        />
      </Columns>
    </>
  );
}
