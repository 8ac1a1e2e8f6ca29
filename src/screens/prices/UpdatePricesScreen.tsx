import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useForm, useWatch, Watch } from 'react-hook-form';
import AgedCaption from '../../components/assets/AgedCaption';
import AssetBadge from '../../components/assets/AssetBadge';
import EmptyCard from '../../components/common/EmptyCard';
import GroupedItem from '../../components/common/GroupedItem';
import Heading from '../../components/common/Heading';
import IconTile from '../../components/common/IconTile';
import Stack from '../../components/common/Stack';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import { useDialogs } from '../../components/overlays/useDialogs';
import NewTotal from '../../components/prices/NewTotal';
import PriceInputRow from '../../components/prices/PriceInputRow';
import RefreshBanner from '../../components/prices/RefreshBanner';
import { usePriceCheck } from '../../components/prices/usePriceCheck';
import { USD } from '../../domain/currencies';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import type { ScreenProps } from '../../navigation/routes';
import { savePrices } from '../../services/prices';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext } from '../../store/ServicesContext';
import {
  createUpdatePricesSchema,
  indexUpdates,
  listUpdateRows,
  readUpdates,
  type RowUpdate,
  type UpdatePricesValues,
  type UpdateRow,
} from './updatePricesRows';

export default function UpdatePricesScreen({ route }: ScreenProps<'UpdatePrices'>) {
  const { t, formatPrice, formatRate, formatCurrencyName } = useLocalizer();
  const context = useServiceContext();
  const portfolio = usePortfolio();
  const numbers = useTypedNumbers();
  const { reportResult } = useDialogs();
  const confirmPrices = usePriceCheck();
  // The rows stay fixed while the user types, even if a sync changes the portfolio.
  const [rows] = useState(() => listUpdateRows(portfolio));
  const form = useForm<UpdatePricesValues, unknown, { updates: RowUpdate[] }>({
    defaultValues: { texts: rows.map(() => '') },
    resolver: zodResolver(createUpdatePricesSchema(rows, numbers)),
  });
  const { control } = form;
  const typedCount = useWatch({
    control,
    name: 'texts',
    compute: texts => texts.filter(text => text.trim() !== '').length,
  });
  const priceRowCount = rows.filter(row => row.asset).length;
  const getName = ({ asset, currency }: UpdateRow) => asset?.name ?? formatCurrencyName(currency);

  async function submit({ updates }: { updates: RowUpdate[] }): Promise<boolean> {
    if (
      !(await confirmPrices(
        updates.map(update => ({
          ...update,
          name: getName(update),
          currency: update.asset ? update.currency : USD,
        })),
      ))
    )
      return false;
    const { prices, rates } = indexUpdates(updates);
    const date = portfolio.today;
    const result = await savePrices(context, {
      prices: [...prices].map(([assetId, price]) => ({ assetId, date, price })),
      fxRates: [...rates].map(([currency, usdPerUnit]) => ({ currency, date, usdPerUnit })),
    });
    return reportResult(result, t('refresh.updated', { count: updates.length }));
  }

  function describeLastValue({ asset, currency, lastValue }: UpdateRow): string {
    if (lastValue === undefined) return asset ? t('prices.none') : t('assets.noRate', { currency });
    return asset ? formatPrice(lastValue, currency) : formatRate(lastValue);
  }

  function renderRow({ item: row, index }: { item: UpdateRow; index: number }) {
    const placeholder = t(row.asset ? 'prices.newPrice' : 'rates.newRate');
    return (
      <>
        {index === priceRowCount && (
          <Stack edge="both">
            <Heading title={t('rates.title')} />
          </Stack>
        )}
        <GroupedItem
          index={row.asset ? index : index - priceRowCount}
          count={row.asset ? priceRowCount : rows.length - priceRowCount}
        >
          <PriceInputRow
            leading={
              row.asset ? (
                <AssetBadge asset={row.asset} />
              ) : (
                <IconTile symbol={row.currency} color="gain" />
              )
            }
            title={getName(row)}
            subtitle={<AgedCaption text={describeLastValue(row)} time={row.time} />}
            field={{
              control,
              name: `texts.${index}`,
              label: `${placeholder}, ${getName(row)}`,
              placeholder,
            }}
          />
        </GroupedItem>
      </>
    );
  }

  return (
    <FormPage
      form={form}
      title={t('prices.updateAll')}
      subtitle={t('prices.updateHint')}
      submitLabel={
        typedCount === 0 ? t('prices.saveAll') : t('prices.saveCount', { count: typedCount })
      }
      isSubmitDisabled={typedCount === 0}
      onSubmit={submit}
      footerContent={
        rows.length > 0 && (
          <Watch
            control={control}
            name="texts"
            render={texts => (
              <NewTotal
                portfolio={portfolio}
                {...indexUpdates(readUpdates(rows, texts, numbers).updates)}
              />
            )}
          />
        )
      }
    >
      <FormScroll
        items={rows}
        renderItem={renderRow}
        keyExtractor={row => row.asset?.id ?? row.currency}
      >
        {rows.length === 0 ? (
          <EmptyCard
            icon={Tag}
            title={t('prices.nothingTitle')}
            message={t('prices.nothingMessage')}
          />
        ) : (
          route.params?.isOffline && <RefreshBanner outcome={{ status: 'offline' }} />
        )}
      </FormScroll>
    </FormPage>
  );
}
