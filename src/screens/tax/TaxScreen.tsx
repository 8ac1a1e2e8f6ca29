import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Upload from 'lucide-react-native/icons/upload';
import { useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import Badge from '../../components/common/Badge';
import Caption from '../../components/common/Caption';
import Card from '../../components/common/Card';
import ChoiceChips from '../../components/common/ChoiceChips';
import EmptyCard from '../../components/common/EmptyCard';
import GroupedItem from '../../components/common/GroupedItem';
import Heading from '../../components/common/Heading';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import { pageStyles } from '../../components/common/pageStyles';
import RoundButton from '../../components/common/RoundButton';
import Stack from '../../components/common/Stack';
import TabPage from '../../components/common/TabPage';
import { useDialogs } from '../../components/overlays/useDialogs';
import EstimateBanner from '../../components/tax/EstimateBanner';
import RealizedCard from '../../components/tax/RealizedCard';
import SaleRow from '../../components/tax/SaleRow';
import TaxDetail from '../../components/tax/TaxDetail';
import type { Sale } from '../../domain/sales';
import { calculateTaxYear, listTaxYears, type TaxYear } from '../../domain/tax';
import { useBusyAction } from '../../hooks/useBusyAction';
import { useFocusedPortfolio } from '../../hooks/useFocusedPortfolio';
import { exportTaxYear } from '../../services/exportTaxYear';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext, useSettings } from '../../store/ServicesContext';

export default function TaxScreen() {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const context = useServiceContext();
  const portfolio = useFocusedPortfolio();
  const isPro = useSettings().tier === 'pro';
  const { reportResult } = useDialogs();
  const list = useRef<FlatList<Sale>>(null);
  useScrollToTop(list);
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const years = useMemo(() => listTaxYears(portfolio), [portfolio]);
  const year = years.find(candidate => candidate === chosenYear) ?? years[0];
  const taxYear = useMemo(
    () => (year === undefined ? null : calculateTaxYear(portfolio, year)),
    [portfolio, year],
  );
  const sales = [...(taxYear?.sales ?? [])].reverse();
  const openUpgrade = () => navigation.navigate('Upgrade');
  const csvExport = useBusyAction(
    async () => taxYear && reportResult(await exportTaxYear(context, taxYear.year)),
  );

  function renderSummary(totals: TaxYear) {
    return (
      <>
        <ChoiceChips
          choices={years.map(value => ({ value, label: String(value) }))}
          value={totals.year}
          onChange={setChosenYear}
        />
        <RealizedCard
          label={t(totals.gainUsd.lt(0) ? 'tax.lossIn' : 'tax.profitIn', { year: totals.year })}
          totals={totals}
          countLabel={t('tax.sells')}
          count={totals.sellCount}
        />
        {isPro ? (
          <TaxDetail taxYear={totals} />
        ) : (
          <Card isFlush>
            <ListRow
              leading={<IconTile symbol={Lock} />}
              title={t('tax.proTitle')}
              subtitle={t('tax.proSubtitle')}
              trailing={<Badge label={t('pro.badge')} color="accent" />}
              onPress={openUpgrade}
            />
          </Card>
        )}
        <Heading title={t('tax.sells')} />
      </>
    );
  }

  return (
    <TabPage
      title={t('tabs.tax')}
      actions={
        taxYear && (
          <RoundButton
            icon={Upload}
            label={t('tax.export')}
            isBusy={csvExport.isBusy}
            onPress={isPro ? csvExport.run : openUpgrade}
          />
        )
      }
    >
      <EstimateBanner />
      <FlatList
        ref={list}
        data={sales}
        keyExtractor={sale => sale.trade.id}
        contentContainerStyle={pageStyles.listContent}
        ListHeaderComponent={taxYear && <Stack edge="header">{renderSummary(taxYear)}</Stack>}
        ListEmptyComponent={
          <EmptyCard
            icon={ReceiptText}
            title={t('tax.emptyTitle')}
            message={t('tax.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <GroupedItem index={index} count={sales.length}>
            <SaleRow
              sale={item}
              isInitiallyExpanded={index === 0}
              onOpen={() => navigation.navigate('SaleDetail', { tradeId: item.trade.id })}
            />
          </GroupedItem>
        )}
        ListFooterComponent={
          <Stack edge="footer">
            <Caption align="center">{t('tax.scope')}</Caption>
          </Stack>
        }
      />
    </TabPage>
  );
}
