import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { RequiredRate } from '../../domain/csv/csvTypes';
import { useTypedNumbers } from '../../hooks/useTypedNumbers';
import { useLocalizer } from '../../store/FormatterContext';
import Button from '../common/Button';
import DecimalField from '../forms/DecimalField';
import SheetBody from '../overlays/SheetBody';

type Props = { rate: RequiredRate; onSubmit: (usdPerUnit: string) => void };

export default function RateSheet({ rate: { currency, firstDate, usdPerUnit }, onSubmit }: Props) {
  const { t, formatDate } = useLocalizer();
  const { toText, positiveSchema } = useTypedNumbers();
  const { control, handleSubmit } = useForm({
    defaultValues: { rate: usdPerUnit ? toText(usdPerUnit) : '' },
    resolver: zodResolver(z.object({ rate: positiveSchema })),
  });
  return (
    <SheetBody
      title={t('rates.unit', { currency })}
      message={t('csv.rateMessage', { currency, date: formatDate(firstDate) })}
    >
      <DecimalField
        control={control}
        name="rate"
        label={t('rates.usdRate')}
        autoFocus
        isMasked={false}
      />
      <Button label={t('common.done')} onPress={handleSubmit(({ rate }) => onSubmit(rate))} />
    </SheetBody>
  );
}
