import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { addDays } from '../../domain/dates';
import type { DailySeries } from '../../domain/chartSeries';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, MAX_BOXED_FONT_SCALE, radii, sizes, spacing, type ColorName } from '../../theme';
import Caption from '../common/Caption';
import ThemedText from '../common/ThemedText';
import ChartDot from './ChartDot';
import type { ChartLayout } from './layoutChart';

export type Reading = { label: string; value: string; color?: ColorName };

type Props = {
  series: DailySeries;
  layout: ChartLayout;
  width: number;
  getReadings: (index: number) => Reading[];
};

/** Reads a day under the finger. The state lives here, so a drag does not redraw the chart. */
export default function ChartScrubber({ series, layout, width, getReadings }: Props) {
  const { formatFullDate } = useLocalizer();
  const [index, setIndex] = useState<number | null>(null);
  const followTouch = ({ x }: { x: number }) => setIndex(layout.getIndexAt(x));
  const pan = usePanGesture({
    testID: 'chartScrubber',
    runOnJS: true,
    activeOffsetX: [-spacing.xs, spacing.xs],
    failOffsetY: [-spacing.md, spacing.md],
    onBegin: followTouch,
    onUpdate: followTouch,
    onFinalize: () => setIndex(null),
  });

  function renderCursor(dayIndex: number) {
    const x = layout.getX(dayIndex);
    const textProps = { isNumeric: true, maxFontSizeMultiplier: MAX_BOXED_FONT_SCALE };
    return (
      <View style={styles.cursor}>
        <Svg width={width} height={sizes.chart}>
          <Line
            x1={x}
            x2={x}
            y1={0}
            y2={sizes.chart}
            stroke={colors.textSecondary}
            strokeWidth={sizes.borderWidth}
          />
          <ChartDot x={x} y={layout.getY(series.values[dayIndex] ?? NaN)} />
        </Svg>
        <View style={styles.readout}>
          <ThemedText variant="captionStrong" {...textProps}>
            {formatFullDate(addDays(series.startDate, dayIndex))}
          </ThemedText>
          {getReadings(dayIndex).map(({ label, value, color = 'textPrimary' }) => (
            <View key={label} style={styles.reading}>
              <Caption {...textProps}>{label}</Caption>
              <Caption color={color} {...textProps}>
                {value}
              </Caption>
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {index !== null && index < series.values.length && renderCursor(index)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  cursor: { pointerEvents: 'none' },
  readout: {
    position: 'absolute',
    // Above the plot, where neither the finger nor the line is.
    bottom: sizes.chart,
    left: -spacing.xs,
    right: -spacing.xs,
    minHeight: sizes.chartReadout,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceSunken,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: sizes.borderWidth,
  },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
