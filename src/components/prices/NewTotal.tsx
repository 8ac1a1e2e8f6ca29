import type { Portfolio } from '../../domain/portfolio';
import { listPositions } from '../../domain/positions';
import { summarizePortfolio } from '../../domain/summary';
import { previewTotalValue } from '../../domain/whatIf';
import { useLocalizer } from '../../store/FormatterContext';
import { getGainColor } from '../common/getGainColor';
import LabeledValue from '../common/LabeledValue';

type Props = {
  portfolio: Portfolio;
  prices: ReadonlyMap<string, string>;
  rates: ReadonlyMap<string, string>;
};

export default function NewTotal({ portfolio, prices, rates }: Props) {
  const { t, formatMoney, formatGain } = useLocalizer();
  const totalUsd = previewTotalValue(listPositions(portfolio), prices, rates);
  const changeUsd = totalUsd.minus(summarizePortfolio(portfolio).totalValueUsd);
  return (
    <>
      <LabeledValue label={t('prices.newTotal')} value={formatMoney(totalUsd)} />
      <LabeledValue
        label={t('prices.change')}
        value={formatGain(changeUsd)}
        color={getGainColor(changeUsd)}
      />
    </>
  );
}
