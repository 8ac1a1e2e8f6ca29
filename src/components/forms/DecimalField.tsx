import type { FieldValues } from 'react-hook-form';
import { useLocalizer } from '../../store/FormatterContext';
import TextField, { type TextFieldProps } from './TextField';

/** A number field. It follows the hide-amounts setting unless `isMasked` says otherwise. */
export default function DecimalField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t, areAmountsHidden } = useLocalizer();
  return (
    <TextField
      keyboardType="decimal-pad"
      inputAccessoryViewButtonLabel={t('common.done')}
      autoCorrect={false}
      selectTextOnFocus
      isMasked={areAmountsHidden}
      {...props}
    />
  );
}
