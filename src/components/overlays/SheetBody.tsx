import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import ThemedText from '../common/ThemedText';

type Props = { title: string; message?: string; children: ReactNode };

export default function SheetBody({ title, message, children }: Props) {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.titles}>
        <ThemedText role="heading" variant="pageTitle">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText variant="detail" color="textSecondary">
            {message}
          </ThemedText>
        )}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
});
