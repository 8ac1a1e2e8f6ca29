import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import BarePage from '../../components/common/BarePage';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import Introduction from '../../components/common/Introduction';
import { useLocalizer } from '../../store/FormatterContext';

type Props = { cause: 'crash' | 'newerDatabase' | 'unreadableDatabase'; onRetry: () => void };

export default function StartupErrorScreen({ cause, onRetry }: Props) {
  const { t } = useLocalizer();
  return (
    <BarePage footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <Introduction
        picture={
          <IconTile isLarge color="caution" symbol={cause === 'crash' ? TriangleAlert : Database} />
        }
        title={t(`launch.${cause}.title`)}
        message={t(`launch.${cause}.message`)}
      />
    </BarePage>
  );
}
