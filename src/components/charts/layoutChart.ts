import { area, curveMonotoneX, line } from 'd3-shape';
import { listAxisTicks, sampleIndexes, type DailySeries } from '../../domain/chartSeries';
import { sizes, spacing } from '../../theme';

/** Each line has at most twice this many points, however long the history. */
const BUCKET_COUNT = 110;
const PLOT_TOP = spacing.lg;
const PLOT_BOTTOM = sizes.chart - spacing.sm;
/** Room for the dot on the last day. */
const RIGHT_MARGIN = spacing.sm;

type Point = [x: number, y: number];

export type ChartLayout = ReturnType<typeof layoutChart>;

/** Converts a series to SVG paths and scales for a plot of `width`. */
export function layoutChart({ values, baseline }: DailySeries, width: number) {
  const lastIndex = values.length - 1;
  const plotWidth = Math.max(width - RIGHT_MARGIN, 1);
  const [valueSamples, baselineSamples] = [values, baseline].map(series =>
    sampleIndexes(series, BUCKET_COUNT).map((index): Point => [index, series[index] ?? NaN]),
  ) as [Point[], Point[]];

  const sampledValues = [...valueSamples, ...baselineSamples]
    .map(([, value]) => value)
    .filter(Number.isFinite);
  const [low, high] = [Math.min(...sampledValues), Math.max(...sampledValues)];
  // A nearly flat series is drawn in the middle, not stretched over the whole height.
  const padding = Math.max(0, (Math.abs(high) * 0.1 || 1) - (high - low)) / 2;
  const [min, max] = [low - padding, high + padding];

  const getX = (index: number) => (lastIndex === 0 ? plotWidth : (index / lastIndex) * plotWidth);
  const getY = (value: number) =>
    PLOT_BOTTOM - ((value - min) / (max - min)) * (PLOT_BOTTOM - PLOT_TOP);
  const isDefined = ([, y]: Point) => Number.isFinite(y);

  function toPoints(samples: readonly Point[]): Point[] {
    const points = samples.map(([index, value]): Point => [getX(index), getY(value)]);
    // A single day is drawn as a level line.
    return lastIndex === 0 ? points.flatMap((point): Point[] => [[0, point[1]], point]) : points;
  }

  const drawLine = line().defined(isDefined).curve(curveMonotoneX).digits(1);
  const drawArea = area().defined(isDefined).curve(curveMonotoneX).y0(sizes.chart).digits(1);
  return {
    getX,
    getY,
    getIndexAt: (x: number) => Math.round(Math.min(Math.max(x / plotWidth, 0), 1) * lastIndex),
    ticks: listAxisTicks(min, max),
    valuePath: drawLine(toPoints(valueSamples)) ?? '',
    areaPath: drawArea(toPoints(valueSamples)) ?? '',
    baselinePath: drawLine(toPoints(baselineSamples)) ?? '',
  };
}
