import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { DecimalValue } from '../../domain/decimal';
import type { FxRate, PriceRecord } from '../../domain/records';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import { savePrices, type PriceChanges } from '../../services/prices';
import { getMaxDate } from '../../services/recordDrafts';
import { useLocalizer } from '../../store/FormatterContext';
import { usePortfolio, useServiceContext } from '../../store/ServicesContext';
import DateField from '../forms/DateField';
import DecimalField from '../forms/DecimalField';
import FormPage from '../forms/FormPage';
import FormScroll from '../forms/FormScroll';
import { useDialogs } from '../overlays/useDialogs';
import { usePriceCheck } from './usePriceCheck';

type Props = {
  kind: 'prices' | 'rates';
  /** The asset or currency whose value this is. */
  name: string;
  /** The currency that the value is in. */
  currency: string;
  hint?: string;
  /** The record being corrected. */
  stored: PriceRecord | FxRate | undefined;
  findLastValue: (date: string) => DecimalValue | undefined;
  hasRecordOn: (date: string) => boolean;
  toChanges: (date: string, value: string) => PriceChanges;
};

/** Adds, backdates, corrects or deletes one price or one rate. */
export default function DatedValueForm({
  kind,
  name,
  currency,
  hint,
  stored,
  findLastValue,
  hasRecordOn,
  toChanges,
}: Props) {
  const { t, formatPrice, formatRate, areAmountsHidden } = useLocalizer();
  const context = useServiceContext();
  const { today } = usePortfolio();
  const { toText, numberSchema, positiveSchema } = useTypedNumbers();
  const { reportResult, runDestructiveAction } = useDialogs();
  const confirmPrices = usePriceCheck();
  const [defaultValues] = useState({
    date: stored?.date ?? today,
    value: stored ? toText('price' in stored ? stored.price : stored.usdPerUnit) : '',
  });
  const form = useForm({
    defaultValues,
    resolver: zodResolver(
      z.object({ date: z.string(), value: kind === 'prices' ? numberSchema : positiveSchema }),
    ),
  });
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const lastValue = findLastValue(date);
  const lastHint =
    lastValue === undefined
      ? undefined
      : t('prices.lastKnown', {
          value: kind === 'prices' ? formatPrice(lastValue, currency) : formatRate(lastValue),
        });

  async function submit({ value }: { value: string }): Promise<boolean> {
    if (!(await confirmPrices([{ name, currency, lastValue, newValue: value }]))) return false;
    return reportResult(
      await savePrices(context, { ...toChanges(date, value), replaced: stored }),
      t(`${kind}.saved`),
    );
  }

  function deleteRecord(): Promise<boolean> {
    return runDestructiveAction({
      title: t(`${kind}.deleteTitle`),
      message: t('prices.deleteMessage'),
      confirmLabel: t(`${kind}.delete`),
      successMessage: t(`${kind}.deleted`),
      run: () => savePrices(context, { replaced: stored }),
    });
  }

  return (
    <FormPage
      form={form}
      isRecordMissing={stored?.deleted}
      title={t(stored ? `${kind}.edit` : `${kind}.update`)}
      subtitle={name}
      submitLabel={t(`${kind}.save`)}
      onSubmit={submit}
      deletion={stored && { label: t(`${kind}.delete`), onDelete: deleteRecord }}
    >
      <FormScroll>
        <DecimalField
          control={control}
          name="value"
          label={t(kind === 'prices' ? 'prices.price' : 'rates.usdRate')}
          placeholder="0"
          suffix={currency}
          hint={[hint, lastHint].filter(Boolean).join(' ') || undefined}
          autoFocus={!stored}
          isMasked={areAmountsHidden && kind === 'prices'}
        />
        <DateField
          control={control}
          name="date"
          label={t('common.date')}
          maxDate={getMaxDate(stored, today)}
          hint={t(
            date !== stored?.date && hasRecordOn(date)
              ? 'prices.replacesHint'
              : 'prices.historyHint',
          )}
        />
      </FormScroll>
    </FormPage>
  );
}
