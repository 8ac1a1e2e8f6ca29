import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { TAB_ROLE } from '../common/choices';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';

type Props = BottomTabBarProps & {
  /** In the order of the navigator's routes. `alert` draws a dot and is read by VoiceOver. */
  tabs: readonly { label: string; icon: LucideIcon; alert?: string }[];
};

export default function TabBar({ tabs, state, navigation, insets }: Props) {
  function selectTab(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // Scroll views listen for this event to return to their top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.map(({ label, icon: Icon, alert }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={label}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={alert ? `${label}, ${alert}` : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(index)}
            style={styles.tab}
          >
            <View>
              <Icon
                color={colors[color]}
                size={sizes.largeIcon}
                strokeWidth={isSelected ? 2.3 : 1.9}
              />
              {alert !== undefined && <View style={styles.alert} />}
            </View>
            <ThemedText variant="micro" color={color} allowFontScaling={false}>
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.background,
    borderTopColor: colors.surface,
    borderTopWidth: sizes.borderWidth,
  },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  alert: {
    position: 'absolute',
    top: -spacing.xxs,
    right: -spacing.xs,
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.round,
    backgroundColor: colors.loss,
  },
});
