import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { ScrollView } from 'react-native';
import AgedCaption from '../../components/assets/AgedCaption';
import Button from '../../components/common/Button';
import EmptyCard from '../../components/common/EmptyCard';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import { pageStyles } from '../../components/common/pageStyles';
import RowGroup from '../../components/common/RowGroup';
import StackPage from '../../components/common/StackPage';
import { useCurrencyPicker } from '../../components/forms/useCurrencyPicker';
import { listForeignCurrencies } from '../../domain/foreignCurrencies';
import { getEffectiveTime } from '../../domain/prices';
import { findValuationRate } from '../../domain/rates';
import type { ScreenProps } from '../../navigation/routes';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio } from '../../store/ServicesContext';

export default function CurrenciesScreen({ navigation }: ScreenProps<'Currencies'>) {
  const { t, formatCurrencyName, formatRate } = useLocalizer();
  const portfolio = usePortfolio();
  const pickCurrency = useCurrencyPicker();
  const currencies = listForeignCurrencies(portfolio);

  async function addRate(): Promise<void> {
    const currency = await pickCurrency({ excludesUsd: true });
    if (currency) navigation.navigate('RateForm', { currency });
  }

  function renderCurrency(currency: string) {
    const rate = findValuationRate(portfolio.rates, currency, portfolio.today);
    return (
      <ListRow
        key={currency}
        leading={<IconTile symbol={currency} color="gain" />}
        title={formatCurrencyName(currency)}
        subtitle={
          rate ? (
            <AgedCaption text={formatRate(rate.usdPerUnit)} time={getEffectiveTime(rate)} />
          ) : (
            t('assets.noRate', { currency })
          )
        }
        hasChevron
        onPress={() => navigation.navigate('RateHistory', { currency })}
      />
    );
  }

  return (
    <StackPage
      title={t('rates.title')}
      subtitle={t('rates.subtitle')}
      footer={<Button label={t('rates.add')} onPress={addRate} />}
    >
      <ScrollView contentContainerStyle={pageStyles.scrollContent}>
        {currencies.length > 0 ? (
          <RowGroup>{currencies.map(renderCurrency)}</RowGroup>
        ) : (
          <EmptyCard
            icon={ArrowLeftRight}
            title={t('rates.emptyTitle')}
            message={t('rates.emptyMessage')}
          />
        )}
      </ScrollView>
    </StackPage>
  );
}
