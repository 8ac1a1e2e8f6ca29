import type { FieldValues } from 'react-hook-form';
import { useLocalizer } from '../../store/FormatterContext';
import SelectField from './SelectField';
import { useCurrencyPicker } from './useCurrencyPicker';
import { useField, type FieldBinding } from './useField';

type Props<Values extends FieldValues> = FieldBinding<Values> & {
  hint?: string;
  isDisabled?: boolean;
  onChange: (currency: string) => void;
};

export default function CurrencyField<Values extends FieldValues>({
  control,
  name,
  onChange,
  ...fieldProps
}: Props<Values>) {
  const { t } = useLocalizer();
  const pickCurrency = useCurrencyPicker();
  const { value, setValue, errorMessage } = useField({ control, name });

  async function changeCurrency(): Promise<void> {
    const currency = await pickCurrency({ selectedValue: value });
    if (currency === undefined || currency === value) return;
    setValue(currency);
    onChange(currency);
  }

  return (
    <SelectField
      {...fieldProps}
      label={t('common.currency')}
      text={value}
      errorMessage={errorMessage}
      onPress={changeCurrency}
    />
  );
}
