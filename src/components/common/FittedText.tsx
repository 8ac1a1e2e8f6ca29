import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { MAX_FONT_SCALE, typography, type ColorName } from '../../theme';
import ThemedText from './ThemedText';

type Props = {
  text: string;
  /** Drawn smaller after `text`, such as the cents of an amount. */
  suffix?: string;
  variant: 'hero' | 'pageTitle' | 'figure' | 'bodyStrong';
  color?: ColorName;
  align?: 'center';
};

/** The average advance of a semibold tabular figure or separator, in ems. */
const CHARACTER_WIDTH = 0.6;
const SUFFIX_SCALE = 0.66;

/** A figure that follows Dynamic Type until it would overflow, then shrinks, and at last wraps. */
export default function FittedText({
  text,
  suffix = '',
  variant,
  color = 'textPrimary',
  align,
}: Props) {
  const [width, measureWidth] = useMeasuredWidth();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const style = typography[variant];
  const emCount = (text.length + suffix.length * SUFFIX_SCALE) * CHARACTER_WIDTH;
  const fittingSize = width > 0 ? Math.max(width / emCount, typography.micro.fontSize) : Infinity;
  const fontSize = Math.min(style.fontSize * fontScale, fittingSize);
  const lineHeight = style.lineHeight * Math.max(1, fontSize / style.fontSize);
  return (
    <View onLayout={measureWidth} style={styles.container}>
      <ThemedText
        variant={variant}
        color={color}
        align={align}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {text}
        {suffix !== '' && (
          <Text style={[styles.suffix, { fontSize: fontSize * SUFFIX_SCALE }]}>{suffix}</Text>
        )}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  suffix: { opacity: 0.62, letterSpacing: 0 },
});
