import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme';
import Caption from '../common/Caption';
import LinkButton from '../common/LinkButton';
import { RevealFieldContext } from './FormScroll';

export type FieldLabels = {
  label: string;
  /** For a field in a row that already names it. VoiceOver still reads the label. */
  isLabelHidden?: boolean;
  labelAction?: { label: string; onPress: () => void };
  hint?: string;
};

type Props = FieldLabels & { errorMessage?: string; isFocused?: boolean; children: ReactNode };

export default function FieldFrame({
  label,
  isLabelHidden,
  labelAction,
  hint,
  errorMessage,
  isFocused,
  children,
}: Props) {
  const frame = useRef<View>(null);
  const isLargeText = useIsLargeText();
  const revealField = use(RevealFieldContext);
  useEffect(() => {
    if (!isFocused) return;
    revealField(frame.current);
    return () => revealField(null);
  }, [isFocused, errorMessage, revealField]);
  useAnnouncement(errorMessage);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <Caption aria-hidden style={styles.label}>
            {label}
          </Caption>
          {labelAction && (
            <View style={isLargeText ? styles.label : styles.labelAction}>
              <LinkButton {...labelAction} />
            </View>
          )}
        </View>
      )}
      {children}
      {errorMessage ? (
        <Caption role="alert" color="loss">
          {errorMessage}
        </Caption>
      ) : (
        hint !== undefined && <Caption>{hint}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + spacing.xxs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  // The link keeps its full touch target without making the label's line taller.
  labelAction: { maxWidth: '100%', marginVertical: -(sizes.touchTarget - spacing.lg) / 2 },
});
