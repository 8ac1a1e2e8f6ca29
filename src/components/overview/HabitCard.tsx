import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Habit } from '../../domain/habit';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, MAX_BOXED_FONT_SCALE, radii, sizes, spacing, tintColor } from '../../theme';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Divider from '../common/Divider';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import LabeledValue from '../common/LabeledValue';
import ThemedText from '../common/ThemedText';

type Props = { habit: Habit };

export default function HabitCard({ habit }: Props) {
  const { t, formatCount, formatDate, formatMonth, formatMonthInitial, formatMoney } =
    useLocalizer();
  const { firstBuyDate, monthlyBuys } = habit;
  const [selectedIndex, setSelectedIndex] = useState(monthlyBuys.length - 1);
  const selected = monthlyBuys[selectedIndex];
  const largestCost = Math.max(...monthlyBuys.map(({ costUsd }) => costUsd.toNumber()));
  if (firstBuyDate === null) return null;
  return (
    <Card>
      <Heading
        isInCard
        title={t('overview.habit')}
        detail={t('overview.since', { date: formatDate(firstBuyDate) })}
      />
      <Columns>
        <Figure isValueFirst label={t('figures.dcaDays')} value={formatCount(habit.dcaDayCount)} />
        <Figure
          isValueFirst
          label={t('figures.buyDays')}
          value={formatCount(habit.buyDates.size)}
        />
        <Figure
          isValueFirst
          label={t('figures.monthsInARow')}
          value={formatCount(habit.streakMonthCount)}
        />
      </Columns>
      <View style={styles.bars}>
        {monthlyBuys.map(({ month, costUsd }, index) => (
          <Pressable
            key={month}
            role="button"
            aria-label={`${formatMonth(month)}, ${formatMoney(costUsd)}`}
            onPressIn={() => setSelectedIndex(index)}
            style={styles.column}
          >
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  costUsd.isZero()
                    ? styles.emptyBar
                    : { height: `${(costUsd.toNumber() / largestCost) * 100}%` },
                  index === selectedIndex && styles.selectedBar,
                ]}
              />
            </View>
            <ThemedText
              variant="micro"
              color={index === selectedIndex ? 'accent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_BOXED_FONT_SCALE}
            >
              {/* Chinese and Japanese months are numbers, which fit without their suffix. */}
              {formatMonthInitial(month).replace('月', '')}
            </ThemedText>
          </Pressable>
        ))}
      </View>
      <Divider />
      {selected && (
        <LabeledValue
          label={t('overview.boughtIn', { month: formatMonth(selected.month) })}
          value={formatMoney(selected.costUsd)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  column: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xxs },
  track: { height: sizes.input, justifyContent: 'flex-end' },
  bar: {
    minHeight: spacing.xs,
    borderRadius: radii.badge - spacing.xxs,
    backgroundColor: tintColor('accent', 0.42),
  },
  emptyBar: { backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.accent },
});
