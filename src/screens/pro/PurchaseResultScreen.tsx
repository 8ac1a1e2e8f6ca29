import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import BarePage from '../../components/common/BarePage';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import Introduction from '../../components/common/Introduction';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';

const PICTURES = {
  purchased: { symbol: Sparkles, color: 'accent' },
  restored: { symbol: CircleCheck, color: 'gain' },
  pending: { symbol: Hourglass, color: 'caution' },
  cancelled: { symbol: CircleX, color: 'textSecondary' },
  failed: { symbol: TriangleAlert, color: 'loss' },
  nothingToRestore: { symbol: Search, color: 'textSecondary' },
} as const;

export default function PurchaseResultScreen({ navigation, route }: ScreenProps<'PurchaseResult'>) {
  const { result } = route.params;
  const { t } = useLocalizer();
  return (
    <BarePage footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Introduction
        isLarge
        picture={<IconTile isLarge {...PICTURES[result]} />}
        title={t(`pro.results.${result}.title`)}
        message={t(`pro.results.${result}.message`)}
      />
    </BarePage>
  );
}
