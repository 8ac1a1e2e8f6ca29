import { View } from 'react-native';
import type { RealizedTotals } from '../../domain/sales';
import { useLocalizer } from '../../store/FormatterContext';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';
import { getGainColor } from '../common/getGainColor';
import HeroAmount from '../common/HeroAmount';

type Props = { label: string; totals: RealizedTotals; countLabel: string; count: number };

export default function RealizedCard({ label, totals, countLabel, count }: Props) {
  const { t, formatGain, formatMoney, formatCount } = useLocalizer();
  return (
    <Card isHighlighted>
      <View>
        <Caption>{label}</Caption>
        <HeroAmount text={formatGain(totals.gainUsd)} color={getGainColor(totals.gainUsd)} />
      </View>
      <Columns weights={[1, 2, 2]}>
        <Figure label={countLabel} value={formatCount(count)} />
        <Figure label={t('tax.proceeds')} value={formatMoney(totals.proceedsUsd)} />
        <Figure label={t('tax.cost')} value={formatMoney(totals.costUsd)} />
      </Columns>
    </Card>
  );
}
