import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tintColor, type ColorName } from '../../theme';
import ThemedText from './ThemedText';

type Props = {
  /** An icon, or up to four characters. */
  symbol: LucideIcon | string;
  color?: ColorName;
  isLarge?: boolean;
};

export default function IconTile({ symbol: Icon, color = 'accent', isLarge }: Props) {
  return (
    <View
      aria-hidden
      style={[styles.tile, isLarge && styles.large, { backgroundColor: tintColor(color) }]}
    >
      {typeof Icon === 'string' ? (
        <ThemedText variant="microStrong" color={color} allowFontScaling={false} numberOfLines={1}>
          {Icon}
        </ThemedText>
      ) : (
        <Icon color={colors[color]} size={isLarge ? sizes.largeIcon * 1.4 : sizes.icon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  large: { width: sizes.mark, height: sizes.mark, borderRadius: radii.sheet },
});
