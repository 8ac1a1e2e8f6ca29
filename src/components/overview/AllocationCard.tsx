import { StyleSheet, View } from 'react-native';
import type { AllocationSlice, Summary } from '../../domain/summary';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, radii, sizes, spacing } from '../../theme';
import DonutChart from '../charts/DonutChart';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Divider from '../common/Divider';
import FittedText from '../common/FittedText';
import Heading from '../common/Heading';
import LabeledValue from '../common/LabeledValue';
import ThemedText from '../common/ThemedText';

type Props = { summary: Summary };

const MIN_COMPACT_VALUE = 1e9;

export default function AllocationCard({
  summary: { allocation, assetsUsd, liabilitiesUsd },
}: Props) {
  const { t, formatMoney, formatCompactMoney, formatPercent } = useLocalizer();
  const isStacked = useIsLargeText();
  const getName = (slice: AllocationSlice) => t(`assets.classes.${slice.assetClass}`);
  const getShare = (slice: AllocationSlice) => formatPercent(slice.sharePct, { decimalPlaces: 1 });
  const spokenSummary = [
    t('overview.allocation'),
    ...allocation.map(slice => `${getName(slice)} ${getShare(slice)}`),
  ].join(', ');
  return (
    <Card>
      <Heading isInCard title={t('overview.allocation')} />
      <View style={[styles.body, !isStacked && styles.row]}>
        <DonutChart
          slices={allocation.map(slice => ({ share: slice.sharePct, color: slice.assetClass }))}
          spokenSummary={spokenSummary}
        >
          <Caption allowFontScaling={false}>{t('tabs.assets')}</Caption>
          <FittedText variant="bodyStrong" align="center" text={formatCompactMoney(assetsUsd)} />
        </DonutChart>
        <View style={[styles.legend, isStacked ? styles.fullWidth : styles.fill]}>
          {allocation.length === 0 && <Caption>{t('overview.nothingHeld')}</Caption>}
          {allocation.map(slice => (
            <View key={slice.assetClass} accessible style={[styles.row, styles.entry]}>
              <View style={[styles.dot, { backgroundColor: colors[slice.assetClass] }]} />
              <View style={styles.fill}>
                <View style={[styles.row, styles.names]}>
                  <ThemedText variant="detail">{getName(slice)}</ThemedText>
                  <ThemedText variant="detailStrong">{getShare(slice)}</ThemedText>
                </View>
                <Caption>
                  {slice.valueUsd.lt(MIN_COMPACT_VALUE)
                    ? formatMoney(slice.valueUsd, { decimalPlaces: 0 })
                    : formatCompactMoney(slice.valueUsd)}
                </Caption>
              </View>
            </View>
          ))}
        </View>
      </View>
      {!liabilitiesUsd.isZero() && (
        <>
          <Divider />
          <LabeledValue label={t('overview.liabilities')} value={formatMoney(liabilitiesUsd)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  legend: { gap: spacing.sm },
  fill: { flex: 1 },
  fullWidth: { alignSelf: 'stretch' },
  entry: { gap: spacing.sm },
  names: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
});
