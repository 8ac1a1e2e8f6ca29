import Calendar from 'lucide-react-native/icons/calendar';
import type { FieldValues } from 'react-hook-form';
import { useLocalizer } from '../../store/FormatterContext';
import { useOverlays } from '../../store/OverlayContext';
import { usePortfolio } from '../../store/ServicesContext';
import DatePickerSheet from '../calendar/DatePickerSheet';
import type { FieldLabels } from './FieldFrame';
import SelectField from './SelectField';
import { useField, type FieldBinding } from './useField';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  FieldLabels & { maxDate: string; onChange?: (date: string) => void };

export default function DateField<Values extends FieldValues>({
  control,
  name,
  maxDate,
  onChange,
  ...labels
}: Props<Values>) {
  const { t, formatDate, formatFullDate } = useLocalizer();
  const { today } = usePortfolio();
  const { showSheet } = useOverlays();
  const { value, setValue, errorMessage } = useField({ control, name });

  async function chooseDate(): Promise<void> {
    const date = await showSheet<string>(close => (
      <DatePickerSheet
        title={labels.label}
        selectedDate={value}
        today={today}
        maxDate={maxDate}
        onSelect={close}
      />
    ));
    if (date === undefined) return;
    setValue(date);
    onChange?.(date);
  }

  const text =
    value === today ? t('common.todayDate', { date: formatDate(value) }) : formatFullDate(value);
  return (
    <SelectField
      {...labels}
      text={text}
      icon={Calendar}
      errorMessage={errorMessage}
      onPress={chooseDate}
    />
  );
}
