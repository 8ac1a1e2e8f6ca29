import Tag from 'lucide-react-native/icons/tag';
import type { Position } from '../../domain/positions';
import { isStale } from '../../domain/prices';
import { useLocalizer } from '../../store/FormatterContext';
import { useNow } from '../../store/NowContext';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

type Props = { positions: readonly Position[]; onPress: () => void };

export default function UpdatePricesCard({ positions, onPress }: Props) {
  const { t } = useLocalizer();
  const now = useNow();
  const heldPositions = positions.filter(({ quantity }) => !quantity.isZero());
  const staleCount = heldPositions.filter(({ priceTime }) => isStale(priceTime, now)).length;
  const missingCount = heldPositions.filter(({ price }) => !price).length;
  const problems = [
    missingCount > 0 && t('prices.missingCount', { count: missingCount }),
    staleCount > 0 && t('prices.staleCount', { count: staleCount }),
  ].filter(Boolean);
  if (heldPositions.length === 0) return null;
  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile symbol={Tag} color={problems.length > 0 ? 'caution' : 'gain'} />}
        title={t('prices.updateAll')}
        subtitle={problems.join(' · ') || t('prices.allCurrent')}
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
}
