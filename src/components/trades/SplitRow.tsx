import SplitIcon from 'lucide-react-native/icons/split';
import type { Split } from '../../domain/records';
import { useLocalizer } from '../../store/FormatterContext';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

type Props = { split: Split; onPress: () => void };

export default function SplitRow({ split: { date, numerator, denominator }, onPress }: Props) {
  const { t, formatDate } = useLocalizer();
  return (
    <ListRow
      leading={<IconTile symbol={SplitIcon} color="custom" />}
      title={t(numerator < denominator ? 'splits.reverseSplit' : 'splits.split')}
      subtitle={formatDate(date)}
      value={t('splits.ratio', { numerator, denominator })}
      onPress={onPress}
    />
  );
}
