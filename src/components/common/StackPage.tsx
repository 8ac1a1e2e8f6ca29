import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '../../store/FormatterContext';
import { MAX_BOXED_FONT_SCALE, spacing } from '../../theme';
import Caption from './Caption';
import PageFooter from './PageFooter';
import { pageStyles } from './pageStyles';
import RoundButton from './RoundButton';
import ThemedText from './ThemedText';

type Props = {
  title?: string;
  subtitle?: string;
  /** Shows a close button instead of a back button. */
  isTask?: boolean;
  actions?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export default function StackPage({ title, subtitle, isTask, actions, footer, children }: Props) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BOXED_FONT_SCALE };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset for it may slide underneath.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      style={[pageStyles.page, { paddingTop: insets.top }]}
    >
      <View style={pageStyles.header}>
        <RoundButton
          icon={isTask ? X : ChevronLeft}
          label={t(isTask ? 'common.close' : 'common.back')}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          {title !== undefined && (
            <ThemedText role="heading" variant="pageTitle" {...lineProps}>
              {title}
            </ThemedText>
          )}
          {subtitle !== undefined && <Caption {...lineProps}>{subtitle}</Caption>}
        </View>
        {actions}
      </View>
      <View style={[styles.body, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      {footer ? <PageFooter>{footer}</PageFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingLeft: spacing.xs },
  body: { flex: 1 },
});
