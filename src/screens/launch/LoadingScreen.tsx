import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Mark from '../../components/common/Mark';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, spacing } from '../../theme';

export default function LoadingScreen() {
  const { t } = useLocalizer();
  return (
    <View style={styles.page}>
      <Mark />
      <ActivityIndicator aria-label={t('launch.loading')} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
