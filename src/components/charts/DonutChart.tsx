import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, sizes, spacing, type ColorName } from '../../theme';

type Slice = { share: number; color: ColorName };

type Props = { slices: readonly Slice[]; spokenSummary: string; children: ReactNode };

const OUTER_RADIUS = sizes.donut / 2;
const THICKNESS = 15;
const PAD_ANGLE = 0.04;

export default function DonutChart({ slices, spokenSummary, children }: Props) {
  const arcs = pie<Slice>()
    .sort(null)
    .padAngle(slices.length > 1 ? PAD_ANGLE : 0)
    .value(slice => slice.share)([...slices]);
  const radii = { innerRadius: OUTER_RADIUS - THICKNESS, outerRadius: OUTER_RADIUS };
  return (
    <View accessible role="img" aria-label={spokenSummary} style={styles.chart}>
      <Svg width={sizes.donut} height={sizes.donut} style={StyleSheet.absoluteFill}>
        <G transform={`translate(${OUTER_RADIUS} ${OUTER_RADIUS})`}>
          {slices.length === 0 && (
            <Circle
              r={OUTER_RADIUS - THICKNESS / 2}
              fill="none"
              stroke={colors.border}
              strokeWidth={THICKNESS}
            />
          )}
          {arcs.map(({ data, startAngle, endAngle, padAngle }) => (
            <Path
              key={data.color}
              d={arc()({ ...radii, startAngle, endAngle, padAngle }) ?? ''}
              fill={colors[data.color]}
            />
          ))}
        </G>
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: sizes.donut,
    height: sizes.donut,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: THICKNESS + spacing.xs,
  },
});
