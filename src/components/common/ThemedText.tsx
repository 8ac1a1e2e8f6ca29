import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export default function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
