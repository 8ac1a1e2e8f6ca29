import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { USD } from '../../domain/currencies';
import type { CatchUp } from '../../services/plans';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import Columns from '../common/Columns';
import LinkButton from '../common/LinkButton';
import ThemedText from '../common/ThemedText';
import DecimalField from '../forms/DecimalField';
import type { CatchUpValues } from './catchUpSchema';

type Props = {
  control: Control<CatchUpValues, unknown, CatchUp>;
  index: number;
  date: string;
  currency: string;
  hasPrice: boolean;
};

export default function CatchUpDateRow({ control, index, date, currency, hasPrice }: Props) {
  const { t, formatFullDate } = useLocalizer();
  const { value: isSkipped, onChange: setIsSkipped } = useController({
    control,
    name: `rows.${index}.isSkipped`,
  }).field;
  const dateText = formatFullDate(date);
  const hasFields = !isSkipped && (hasPrice || currency !== USD);
  return (
    <View style={[styles.row, hasFields && styles.withFields]}>
      <View style={styles.header}>
        <ThemedText
          variant="bodyStrong"
          color={isSkipped ? 'textSecondary' : 'textPrimary'}
          style={[styles.date, isSkipped && styles.skipped]}
        >
          {dateText}
        </ThemedText>
        <LinkButton
          label={t(isSkipped ? 'plans.unskip' : 'plans.skip')}
          onPress={() => setIsSkipped(!isSkipped)}
        />
      </View>
      {hasFields && (
        <Columns>
          {hasPrice && (
            <DecimalField
              control={control}
              name={`rows.${index}.price`}
              label={`${t('trades.unitPrice')}, ${dateText}`}
              isLabelHidden
              placeholder={t('trades.unitPrice')}
              suffix={currency}
            />
          )}
          {currency !== USD && (
            <DecimalField
              control={control}
              name={`rows.${index}.usdRate`}
              label={`${t('rates.usdRate')}, ${dateText}`}
              isLabelHidden
              placeholder={t('rates.usdRate')}
              suffix={`${USD}/${currency}`}
              isMasked={false}
            />
          )}
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  withFields: { paddingBottom: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  skipped: { textDecorationLine: 'line-through' },
});
