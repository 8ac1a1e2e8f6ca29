import clamp from 'lodash-es/clamp';
import { use, useEffect } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { estimateTextEms, MAX_FONT_SCALE, typography, type ColorName } from '../../theme';
import { ReportOverflowContext } from './Columns';
import ThemedText from './ThemedText';

type Props = {
  text: string;
  /** Drawn smaller after `text`, such as the cents of an amount. */
  suffix?: string;
  variant: 'hero' | 'pageTitle' | 'figure' | 'bodyStrong';
  color?: ColorName;
  align?: 'center';
};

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
  const emCount = estimateTextEms(text) + estimateTextEms(suffix) * SUFFIX_SCALE;
  const fittingSize = width > 0 ? width / emCount : Infinity;
  const isOverflowing = fittingSize < typography.micro.fontSize;
  const reportOverflow = use(ReportOverflowContext);
  useEffect(() => {
    if (isOverflowing) reportOverflow();
  }, [isOverflowing, reportOverflow]);
  const fontSize = clamp(fittingSize, typography.micro.fontSize, style.fontSize * fontScale);
  const lineHeight = style.lineHeight * Math.max(1, fontSize / style.fontSize);
  return (
    <View onLayout={measureWidth} style={styles.container}>
      <ThemedText
        variant={variant}
        color={color}
        align={align}
        isNumeric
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
