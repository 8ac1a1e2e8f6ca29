import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '../../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

type Props = { label: string; onPress: () => unknown; color?: ColorName };

export default function LinkButton({ label, onPress, color = 'accent' }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <ThemedText variant="captionStrong" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
