import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import Caption from './Caption';
import FittedText from './FittedText';

type Props = { label: string; value: string; color?: ColorName; isValueFirst?: boolean };

export default function Figure({ label, value, color, isValueFirst }: Props) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={isValueFirst && styles.valueFirst}>
      <Caption>{label}</Caption>
      <FittedText variant={isValueFirst ? 'pageTitle' : 'figure'} text={value} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ valueFirst: { flexDirection: 'column-reverse' } });
