import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { DailySeries } from '../../domain/chartSeries';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useLocalizer } from '../../store/FormatterContext';
import {
  colors,
  MAX_BOXED_FONT_SCALE,
  opacities,
  radii,
  sizes,
  spacing,
  tintColor,
} from '../../theme';
import ThemedText from '../common/ThemedText';
import ChartDot from './ChartDot';
import ChartScrubber, { type Reading } from './ChartScrubber';
import { layoutChart } from './layoutChart';

type Props = {
  series: DailySeries;
  currency: string;
  valueLabel: string;
  baselineLabel: string;
  spokenSummary: string;
  /** Days to mark on the value line; only the last few are drawn. */
  markedIndexes?: readonly number[];
  getReadings: (index: number) => Reading[];
};

const MAX_MARKER_COUNT = 24;
const DAYS_PER_YEAR = 365;
const AXIS_TEXT = {
  variant: 'micro',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_BOXED_FONT_SCALE,
} as const;

function LegendItem({ label, color }: { label: string; color: string }) {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <ThemedText {...AXIS_TEXT}>{label}</ThemedText>
    </View>
  );
}

export default function LineChart({
  series,
  currency,
  valueLabel,
  baselineLabel,
  spokenSummary,
  markedIndexes = [],
  getReadings,
}: Props) {
  const { t, areAmountsHidden, formatCompactMoney, formatMonthDay, formatShortMonth } =
    useLocalizer();
  const [width, measureWidth] = useMeasuredWidth();
  const gradientId = useId();
  const layout = useMemo(() => layoutChart(series, width), [series, width]);
  const getPoint = (index: number) => ({
    x: layout.getX(index),
    y: layout.getY(series.values[index] ?? NaN),
  });
  const markers = [...new Set(markedIndexes)]
    .slice(-MAX_MARKER_COUNT)
    .map(getPoint)
    .filter(({ y }) => Number.isFinite(y));
  const formatStart = series.values.length > DAYS_PER_YEAR ? formatShortMonth : formatMonthDay;

  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
      <View onLayout={measureWidth} style={styles.plot}>
        <Svg width={width} height={sizes.chart}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {layout.ticks.map(layout.getY).map(y => (
            <Line
              key={y}
              x1={0}
              x2={width}
              y1={y}
              y2={y}
              stroke={colors.border}
              strokeOpacity={0.7}
            />
          ))}
          <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={layout.baselinePath}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.2}
            strokeDasharray="3 3"
          />
          <Path
            d={layout.valuePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.8}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {markers.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              fill={colors.stock}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
          <ChartDot {...getPoint(series.values.length - 1)} />
        </Svg>
        {!areAmountsHidden &&
          layout.ticks.map(tick => (
            <ThemedText
              key={tick}
              {...AXIS_TEXT}
              style={[styles.tick, { bottom: sizes.chart - layout.getY(tick) + spacing.xxs }]}
            >
              {formatCompactMoney(String(tick), currency)}
            </ThemedText>
          ))}
        <ChartScrubber series={series} layout={layout} width={width} getReadings={getReadings} />
      </View>
      <View style={styles.axis}>
        <ThemedText {...AXIS_TEXT}>{formatStart(series.startDate)}</ThemedText>
        <View style={styles.legend}>
          <LegendItem label={valueLabel} color={colors.accent} />
          <LegendItem label={baselineLabel} color={colors.textSecondary} />
          {markers.length > 0 && (
            <LegendItem label={t('trades.sides.default.sell')} color={colors.stock} />
          )}
        </View>
        <ThemedText {...AXIS_TEXT}>{t('common.today')}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  plot: { height: sizes.chart },
  tick: {
    position: 'absolute',
    left: 0,
    paddingRight: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: tintColor('surface', opacities.backdrop),
  },
  axis: { flexDirection: 'row', gap: spacing.sm },
  legend: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.xxs, borderRadius: radii.round },
});
