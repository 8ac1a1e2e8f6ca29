import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useIsTooWide } from '../../hooks/useIsTooWide';
import { useLocalizer } from '../../store/FormatterContext';
import {
  colors,
  MAX_BOXED_FONT_SCALE,
  sizes,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../theme';
import RowGroup from './RowGroup';
import ThemedText from './ThemedText';

/** A boolean is drawn as a check mark or a dash. */
type CellValue = string | boolean;

type Props = {
  leftTitle: string;
  /** The emphasized column. */
  rightTitle: string;
  rows: readonly { label: string; left: CellValue; right: CellValue }[];
};

/** A number wider than this share of the screen moves each label above its cells. */
const MAX_CELL_SHARE = 0.2;

function Cell({
  value,
  color,
  variant,
}: {
  value: CellValue;
  color: ColorName;
  variant: TextVariant;
}) {
  return (
    <View style={styles.cell}>
      {value === true ? (
        <Check color={colors[color]} size={sizes.icon} />
      ) : (
        <ThemedText
          variant={variant}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
          style={styles.cellText}
        >
          {value || '–'}
        </ThemedText>
      )}
    </View>
  );
}

export default function ComparisonTable({ leftTitle, rightTitle, rows }: Props) {
  const { t } = useLocalizer();
  const isTooWide = useIsTooWide(MAX_CELL_SHARE);
  const isStacked = rows.some(({ left, right }) =>
    [left, right].some(cell => /\d/.test(String(cell)) && isTooWide(String(cell), 'detailStrong')),
  );
  const labelStyle = isStacked ? styles.stackedLabel : styles.label;
  const describeCell = (value: CellValue) =>
    typeof value === 'string' ? value : t(value ? 'common.yes' : 'common.no');
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.header]}>
        {!isStacked && <View style={styles.label} />}
        <Cell value={leftTitle} color="textSecondary" variant="caption" />
        <Cell value={rightTitle} color="accent" variant="captionStrong" />
      </View>
      {rows.map(({ label, left, right }, index) => (
        <View
          key={index}
          accessible
          aria-label={`${label}, ${leftTitle} ${describeCell(left)}, ${rightTitle} ${describeCell(right)}`}
          style={styles.row}
        >
          <ThemedText variant="detail" style={labelStyle}>
            {label}
          </ThemedText>
          <Cell value={left} color="textSecondary" variant="detail" />
          <Cell value={right} color="accent" variant="detailStrong" />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  header: { paddingVertical: spacing.sm },
  label: { flex: 1.4 },
  stackedLabel: { width: '100%' },
  cell: { flex: 1, alignItems: 'center' },
  cellText: { maxWidth: '100%' },
});
