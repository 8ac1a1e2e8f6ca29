import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getWording } from '../../components/assets/assetPresentation';
import { withPosition, type PositionProps } from '../../components/assets/withPosition';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import FormPage from '../../components/forms/FormPage';
import FormScroll from '../../components/forms/FormScroll';
import TextField from '../../components/forms/TextField';
import { TRANSLATED_ERROR } from '../../components/forms/useField';
import { useDialogs } from '../../components/overlays/useDialogs';
import TradeCurrencyFields from '../../components/trades/TradeCurrencyFields';
import {
  createTradeFormSchema,
  type TradeFormOutput,
  type TradeFormValues,
} from '../../components/trades/tradeFormSchema';
import TradeQuantityFields from '../../components/trades/TradeQuantityFields';
import TradeTotal from '../../components/trades/TradeTotal';
import { useLedgerEventDeletion } from '../../components/trades/useLedgerEventDeletion';
import { getQuantityOnDate } from '../../domain/holding';
import { getPlannedTradeId } from '../../domain/plans';
import { isAmountOnly } from '../../domain/tradeEntry';
import { excludeEvent } from '../../domain/whatIf';
import { useRecordId } from '../../hooks/useRecordId';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import { describeFailure } from '../../i18n/describeFailure';
import type { ScreenProps } from '../../navigation/routes';
import type { HoldingsFailure } from '../../services/failures';
import { getMaxDate } from '../../services/recordDrafts';
import { saveTrade } from '../../services/trades';
import { useLocalizer } from '../../store/FormatterContext';
import { useServiceContext } from '../../store/ServicesContext';
import {
  getNewTradeValues,
  getPlannedTradeValues,
  getStoredTradeValues,
  suggestPriceAndRate,
} from './tradeFormDefaults';

function TradeFormScreen({ route, portfolio, position }: ScreenProps<'TradeForm'> & PositionProps) {
  const { tradeId, planned } = route.params;
  const { asset, holding } = position;
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useServiceContext();
  const numbers = useTypedNumbers();
  const { reportResult } = useDialogs();
  const id = useRecordId(planned ? getPlannedTradeId(planned.planId, planned.date) : tradeId);
  const deletion = useLedgerEventDeletion('trades', tradeId);
  const stored = tradeId === undefined ? undefined : portfolio.records.trades.get(tradeId);
  const plan = planned && portfolio.records.plans.get(planned.planId);
  const source = { portfolio, position, numbers };
  const maxDate = getMaxDate(stored, portfolio.today);

  const [defaultValues] = useState(() => {
    if (stored) return getStoredTradeValues(source, stored);
    return plan
      ? getPlannedTradeValues(source, plan, planned.date)
      : getNewTradeValues(source, portfolio.today);
  });
  const form = useForm<TradeFormValues, unknown, TradeFormOutput>({
    defaultValues,
    resolver: zodResolver(createTradeFormSchema(numbers, maxDate)),
  });
  const { control } = form;
  const [suggested, setSuggested] = useState({
    unitPrice: stored || plan ? null : defaultValues.unitPrice,
    usdRate: stored ? null : defaultValues.usdRate,
  });
  const hasAmountOnly =
    isAmountOnly(position) &&
    defaultValues.unitPrice === '1' &&
    defaultValues.currency === asset.currency;

  /** Prefills for a new date or currency. A value that the user typed or stored is kept. */
  function updateSuggestions(isNewCurrency: boolean): void {
    const { tradeDate, currency, unitPrice, usdRate } = form.getValues();
    const next = suggestPriceAndRate(source, tradeDate, currency);
    const replacesPrice = unitPrice === suggested.unitPrice;
    const replacesRate = usdRate === suggested.usdRate || isNewCurrency;
    form.clearErrors();
    if (replacesPrice) form.setValue('unitPrice', next.unitPrice);
    if (replacesRate) form.setValue('usdRate', next.usdRate);
    setSuggested({
      unitPrice: replacesPrice ? next.unitPrice : null,
      usdRate: replacesRate ? next.usdRate : null,
    });
  }

  function sellAll(): void {
    const quantity = getQuantityOnDate(excludeEvent(holding, id), form.getValues('tradeDate'));
    form.setValue('quantity', numbers.toText(quantity), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function showHoldingsError(failure: HoldingsFailure): void {
    const { sell, heldQuantity } = failure;
    const message =
      sell.id === id
        ? t('trades.exceedsHoldings', {
            quantity: localizer.formatExactQuantity(heldQuantity),
            date: localizer.formatDate(sell.tradeDate),
          })
        : describeFailure(localizer, failure);
    form.setError(
      form.getValues('derivedField') === 'quantity' ? 'amount' : 'quantity',
      { type: TRANSLATED_ERROR, message },
      { shouldFocus: true },
    );
  }

  async function submit(output: TradeFormOutput): Promise<boolean> {
    const result = await saveTrade(context, { ...output, id, assetId: asset.id });
    if (result.ok || result.failure.code !== 'exceedsHoldings')
      return reportResult(result, t('trades.saved'));
    showHoldingsError(result.failure);
    return false;
  }

  const heldText = hasAmountOnly
    ? localizer.formatMoney(position.quantity, { currency: asset.currency })
    : localizer.formatQuantity(position.quantity);
  const sides = (['buy', 'sell'] as const).map(value => ({
    value,
    label: t(`trades.sides.${getWording(asset)}.${value}`),
  }));
  return (
    <FormPage
      form={form}
      isRecordMissing={stored?.deleted}
      title={t(stored ? 'trades.edit' : 'trades.log')}
      subtitle={t(asset.isLiability ? 'trades.owing' : 'trades.holding', {
        name: asset.name,
        quantity: heldText,
      })}
      submitLabel={t('trades.save')}
      onSubmit={submit}
      deletion={deletion}
    >
      <FormScroll>
        <ChoiceField
          control={control}
          name="side"
          label={t('trades.side')}
          isLabelHidden
          choices={sides}
          onChange={() => form.clearErrors()}
        />
        <DateField
          control={control}
          name="tradeDate"
          label={t('common.date')}
          maxDate={maxDate}
          onChange={() => updateSuggestions(false)}
        />
        <TradeQuantityFields
          form={form}
          asset={asset}
          isAmountOnly={hasAmountOnly}
          focusesPrice={plan !== undefined}
          onSellAll={sellAll}
        />
        <TradeCurrencyFields
          form={form}
          rates={portfolio.rates}
          isCurrencyFixed={hasAmountOnly}
          onChangeCurrency={() => updateSuggestions(true)}
        />
        <TextField
          control={control}
          name="note"
          label={t('trades.note')}
          placeholder={t('common.optional')}
        />
        <TradeTotal form={form} asset={asset} />
      </FormScroll>
    </FormPage>
  );
}

export default withPosition<ScreenProps<'TradeForm'>>(TradeFormScreen);
