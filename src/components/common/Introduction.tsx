import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import ThemedText from './ThemedText';

type Props = { picture: ReactNode; title: string; message: string; isLarge?: boolean };

/** A centred picture, title and message, for an empty state or a result. */
export default function Introduction({ picture, title, message, isLarge }: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>{picture}</View>
      <ThemedText role="heading" variant={isLarge ? 'tabTitle' : 'pageTitle'} align="center">
        {title}
      </ThemedText>
      <ThemedText variant="detail" color="textSecondary" align="center">
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.sm },
  picture: { alignItems: 'center', marginBottom: spacing.sm },
});
