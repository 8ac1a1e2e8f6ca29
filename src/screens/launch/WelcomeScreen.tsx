import Layers from 'lucide-react-native/icons/layers';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import BarePage from '../../components/common/BarePage';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import Mark from '../../components/common/Mark';
import ThemedText from '../../components/common/ThemedText';
import { useDialogs } from '../../components/overlays/useDialogs';
import { acceptDisclaimer } from '../../services/preferences';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import { MAX_BOXED_FONT_SCALE, spacing } from '../../theme';

const POINTS = [
  { key: 'everything', icon: Layers },
  { key: 'privacy', icon: Smartphone },
  { key: 'noAdvice', icon: Scale },
] as const;

export default function WelcomeScreen() {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { reportResult } = useDialogs();
  return (
    <BarePage
      footer={
        <Button
          label={t('launch.start')}
          onPress={() => acceptDisclaimer(context).then(reportResult)}
        />
      }
    >
      <View style={styles.content}>
        <Mark />
        <View style={styles.titles}>
          <ThemedText role="heading" variant="hero" maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}>
            {t('common.appName')}
          </ThemedText>
          <ThemedText variant="heading" color="textSecondary" style={styles.tagline}>
            {t('launch.tagline')}
          </ThemedText>
        </View>
        {POINTS.map(({ key, icon }) => (
          <View key={key} style={styles.point}>
            <IconTile symbol={icon} />
            <View style={styles.pointText}>
              <ThemedText variant="bodyStrong">{t(`launch.${key}.title`)}</ThemedText>
              <ThemedText variant="detail" color="textSecondary">
                {t(`launch.${key}.message`)}
              </ThemedText>
            </View>
          </View>
        ))}
      </View>
    </BarePage>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xxl + spacing.md,
  },
  titles: { gap: spacing.xs, marginTop: -spacing.xs, marginBottom: spacing.sm },
  tagline: { fontWeight: '400' },
  point: { flexDirection: 'row', gap: spacing.lg },
  pointText: { flex: 1 },
});
