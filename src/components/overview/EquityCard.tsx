import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CHART_RANGE_MONTHS,
  createEquitySeries,
  selectRange,
  type ChartRange,
} from '../../domain/chartSeries';
import { USD } from '../../domain/currencies';
import type { Snapshot } from '../../domain/snapshots';
import type { Summary } from '../../domain/summary';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import type { Reading } from '../charts/ChartScrubber';
import LineChart from '../charts/LineChart';
import Caption from '../common/Caption';
import Card from '../common/Card';
import GainLine from '../common/GainLine';
import { getGainColor } from '../common/getGainColor';
import HeroAmount from '../common/HeroAmount';
import RoundButton from '../common/RoundButton';
import SegmentedControl from '../common/SegmentedControl';

type Props = { summary: Summary; snapshots: readonly Snapshot[]; onToggleHidden: () => unknown };

const RANGES = Object.keys(CHART_RANGE_MONTHS) as ChartRange[];

export default function EquityCard({ summary, snapshots, onToggleHidden }: Props) {
  const { t, areAmountsHidden, formatMoney, formatGain, formatDate } = useLocalizer();
  const [range, setRange] = useState<ChartRange>('all');
  const days = useMemo(() => selectRange(snapshots, range), [snapshots, range]);
  const series = useMemo(() => createEquitySeries(days), [days]);
  const [firstDay] = days;

  function getReadings(index: number): Reading[] {
    const day = days[index];
    if (!day) return [];
    return [
      { label: t('figures.value'), value: formatMoney(day.totalValueUsd) },
      { label: t('figures.contributions'), value: formatMoney(day.netContributionUsd) },
      { label: t('figures.pnl'), value: formatGain(day.pnlUsd), color: getGainColor(day.pnlUsd) },
    ];
  }

  return (
    <Card isHighlighted>
      <View>
        <View style={styles.label}>
          <Caption>{t('figures.totalValue')}</Caption>
          <RoundButton
            variant="subtle"
            icon={areAmountsHidden ? EyeOff : Eye}
            label={t(areAmountsHidden ? 'overview.showAmounts' : 'overview.hideAmounts')}
            onPress={onToggleHidden}
          />
        </View>
        <HeroAmount text={formatMoney(summary.totalValueUsd)} />
        <GainLine
          gainUsd={summary.pnlUsd}
          percentage={summary.pnlPct}
          label={t('overview.allTime')}
        />
      </View>
      {firstDay && (
        <>
          <LineChart
            series={series}
            currency={USD}
            valueLabel={t('figures.value')}
            baselineLabel={t('figures.contributions')}
            spokenSummary={t('overview.chartSummary', {
              date: formatDate(firstDay.date),
              start: formatMoney(firstDay.totalValueUsd),
              end: formatMoney(summary.totalValueUsd),
              contributions: formatMoney(summary.netContributionUsd),
            })}
            getReadings={getReadings}
          />
          <SegmentedControl
            choices={RANGES.map(value => ({ value, label: t(`overview.ranges.${value}`) }))}
            value={range}
            onChange={setRange}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The eye keeps its full touch target without making the label's line taller.
  label: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md, zIndex: 1 },
});
