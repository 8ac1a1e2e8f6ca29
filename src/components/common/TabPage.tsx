import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BOXED_FONT_SCALE, spacing } from '../../theme';
import { pageStyles } from './pageStyles';
import ThemedText from './ThemedText';

type Props = { title: string; actions?: ReactNode; children: ReactNode };

export default function TabPage({ title, actions, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[pageStyles.page, { paddingTop: insets.top }]}>
      <View style={pageStyles.header}>
        <ThemedText
          role="heading"
          variant="tabTitle"
          maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: spacing.xs } });
