import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Decimal } from '../../domain/decimal';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, radii, sizes, spacing } from '../../theme';
import { getGainColor } from '../common/getGainColor';
import ListRow from '../common/ListRow';

type Props = {
  leading: ReactNode;
  title: string;
  subtitle: string;
  gainUsd: Decimal;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
};

/** A row with a gain, which opens to show how the gain is made up. */
export default function ExpandableRow({
  gainUsd,
  isInitiallyExpanded = false,
  children,
  ...rowProps
}: Props) {
  const { formatGain } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        value={formatGain(gainUsd)}
        valueColor={getGainColor(gainUsd)}
        trailing={<Chevron color={colors.textSecondary} size={sizes.icon} style={styles.chevron} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.panel}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs },
  panel: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,

    backgroundColor: colors.surfaceSunken,
    borderRadius: radii.input,
  },
});
