import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacities } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  /** May be asynchronous; it reports its own failures. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button to VoiceOver that dims while pressed. */
export default function Touchable({ style, onPress, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
