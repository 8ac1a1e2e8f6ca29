import { useNavigation } from '@react-navigation/native';
import type { Position } from '../../domain/positions';
import { useLocalizer } from '../../store/FormatterContext';
import Banner from '../common/Banner';
import LinkButton from '../common/LinkButton';

type Props = { positions: readonly Position[] };

/** Flags what is left out of the figures, with a way to correct the first case of each kind. */
export default function PositionWarnings({ positions }: Props) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const oversold = positions.flatMap(({ asset, holding }) =>
    holding.ledger.oversoldTrades.map(({ tradeId }) => ({ asset, tradeId })),
  );
  const [firstOversold] = oversold;
  const unratedCurrencies = new Set(
    positions.filter(({ rate }) => !rate).map(({ asset }) => asset.currency),
  );
  return (
    <>
      {firstOversold && (
        <Banner
          tone="loss"
          message={t('assets.oversoldWarning', {
            count: oversold.length,
            name: firstOversold.asset.name,
          })}
          actions={
            <LinkButton
              color="textPrimary"
              label={t('assets.reviewSell')}
              onPress={() =>
                navigation.navigate('TradeForm', {
                  assetId: firstOversold.asset.id,
                  tradeId: firstOversold.tradeId,
                })
              }
            />
          }
        />
      )}
      {[...unratedCurrencies].map(currency => (
        <Banner
          key={currency}
          message={t('assets.noRateWarning', { currency })}
          actions={
            <LinkButton
              color="textPrimary"
              label={t('rates.add')}
              onPress={() => navigation.navigate('RateForm', { currency })}
            />
          }
        />
      ))}
    </>
  );
}
