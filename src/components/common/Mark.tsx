import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, opacities, radii, sizes, tintColor } from '../../theme';

export default function Mark() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 72 72">
        <Circle cx={52.5} cy={22.5} r={8.5} fill={colors.accent} fillOpacity={0.22} />
        <Path
          d="M13.5 52.5h11v-10h11v-10h11v-10h6"
          fill="none"
          stroke={colors.accent}
          strokeWidth={4.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={52.5} cy={22.5} r={4.7} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.mark,
    height: sizes.mark,
    backgroundColor: colors.surface,
    borderColor: tintColor('accent', opacities.outline),
    borderRadius: radii.sheet,
    borderWidth: sizes.borderWidth,
  },
});
