import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii, sizes, spacing, tintColor } from '../../theme';
import Caption from './Caption';

type Props = {
  message: string;
  icon?: LucideIcon;
  tone?: 'caution' | 'loss' | 'gain';
  /** `LinkButton`s, shown under the message. */
  actions?: ReactNode;
};

const FILL_OPACITY = 0.08;

export default function Banner({
  message,
  icon: Icon = TriangleAlert,
  tone = 'caution',
  actions,
}: Props) {
  return (
    <View
      style={[
        styles.banner,
        {
          backgroundColor: tintColor(tone, FILL_OPACITY),
          borderColor: tintColor(tone, opacities.outline),
        },
      ]}
    >
      <View style={styles.icon}>
        <Icon color={colors[tone]} size={sizes.smallIcon} />
      </View>
      <View style={styles.body}>
        <Caption role="alert" color={tone}>
          {message}
        </Caption>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
  },
  icon: { paddingTop: spacing.xxs },
  body: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
