import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors, MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Uses tabular numerals, so that figures line up. */
  isNumeric?: boolean;
};

export default function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  align,
  isNumeric,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isNumeric && styles.numeric,
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
