import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Caption from './Caption';
import ThemedText from './ThemedText';

type Props = { title: string; detail?: string; isInCard?: boolean };

export default function Heading({ title, detail, isInCard }: Props) {
  return (
    <View style={[styles.heading, !isInCard && styles.aboveCard]}>
      <ThemedText role="heading" variant="heading" style={styles.text}>
        {title}
      </ThemedText>
      {detail !== undefined && <Caption style={styles.text}>{detail}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  aboveCard: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xxs },
  text: { flexShrink: 1 },
});
