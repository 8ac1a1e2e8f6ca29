import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaxYear } from '../../domain/tax';
import { useLocalizer } from '../../store/FormatterContext';
import { spacing } from '../../theme';
import AssetBadge from '../assets/AssetBadge';
import Columns from '../common/Columns';
import FigureTile from '../common/FigureTile';
import { getGainColor } from '../common/getGainColor';
import Heading from '../common/Heading';
import LabeledValue from '../common/LabeledValue';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import ExpandableRow from './ExpandableRow';

type Props = { taxYear: TaxYear };

const INITIAL_ASSET_COUNT = 8;

/** The Pro part of the Tax tab: holding periods and per-asset totals. */
export default function TaxDetail({ taxYear }: Props) {
  const { t, formatGain, formatMoney } = useLocalizer();
  const [showsAll, setShowsAll] = useState(false);
  const assets = showsAll ? taxYear.assets : taxYear.assets.slice(0, INITIAL_ASSET_COUNT);
  const describeGain = (gainUsd: TaxYear['gainUsd']) => ({
    value: formatGain(gainUsd),
    color: getGainColor(gainUsd),
  });
  return (
    <>
      <Columns>
        <FigureTile
          label={t('tax.shortTerm')}
          {...describeGain(taxYear.shortTermGainUsd)}
          footnote={t('tax.shortTermHint')}
        />
        <FigureTile
          label={t('tax.longTerm')}
          {...describeGain(taxYear.longTermGainUsd)}
          footnote={t('tax.longTermHint')}
        />
      </Columns>
      <Heading title={t('tax.byAsset')} />
      <RowGroup>
        {assets.map(totals => (
          <ExpandableRow
            key={totals.asset.id}
            leading={<AssetBadge asset={totals.asset} />}
            title={totals.asset.name}
            subtitle={t('tax.sellCount', { count: totals.sellCount })}
            gainUsd={totals.gainUsd}
          >
            <View style={styles.totals}>
              <LabeledValue label={t('tax.proceeds')} value={formatMoney(totals.proceedsUsd)} />
              <LabeledValue label={t('tax.cost')} value={formatMoney(totals.costUsd)} />
              <LabeledValue label={t('tax.shortTerm')} {...describeGain(totals.shortTermGainUsd)} />
              <LabeledValue label={t('tax.longTerm')} {...describeGain(totals.longTermGainUsd)} />
            </View>
          </ExpandableRow>
        ))}
        {assets.length < taxYear.assets.length && (
          <ListRow
            title={t('tax.showAllAssets', { total: taxYear.assets.length })}
            titleColor="accent"
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.sm, padding: spacing.lg } });
