import Search from 'lucide-react-native/icons/search';
import { ScrollView } from 'react-native';
import { useLocalizer } from '../../store/FormatterContext';
import EmptyCard from './EmptyCard';
import { pageStyles } from './pageStyles';
import StackPage from './StackPage';

/** Replaces a page whose record was deleted while it was open, for example by sync. */
export default function MissingRecordPage() {
  const { t } = useLocalizer();
  return (
    <StackPage>
      <ScrollView contentContainerStyle={pageStyles.scrollContent}>
        <EmptyCard
          icon={Search}
          title={t('common.missingTitle')}
          message={t('failures.notFound')}
        />
      </ScrollView>
    </StackPage>
  );
}
