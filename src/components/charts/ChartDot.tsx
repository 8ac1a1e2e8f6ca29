import { Circle } from 'react-native-svg';
import { colors } from '../../theme';

type Props = { x: number; y: number };

export default function ChartDot({ x, y }: Props) {
  if (!Number.isFinite(y)) return null;
  return (
    <>
      <Circle cx={x} cy={y} r={7.5} fill={colors.accent} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={3.5} fill={colors.accent} />
    </>
  );
}
