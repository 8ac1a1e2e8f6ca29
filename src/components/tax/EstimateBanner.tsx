import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Banner from '../common/Banner';

/** Stands outside a page's scroll view, so that it never scrolls away. */
export default function EstimateBanner() {
  const { t } = useLocalizer();
  return (
    <View style={styles.container}>
      <Banner icon={Info} message={t('tax.estimate')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
