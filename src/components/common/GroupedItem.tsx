import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import Divider from './Divider';

type Props = { index: number; count: number; children: ReactNode };

/** One slice of a card, so that the items of a virtualized list look like a `RowGroup`. */
export default function GroupedItem({ index, count, children }: Props) {
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: sizes.borderWidth,
    borderRightWidth: sizes.borderWidth,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: sizes.borderWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.borderWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
