import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { toFieldError } from '../../domain/fieldSchemas';
import { describeFieldError } from '../../i18n/describeFailure';
import { useLocalizer } from '../../store/FormatterContext';

/** The `type` of an error whose `message` is already translated; any other holds a `FieldError`. */
export const TRANSLATED_ERROR = 'translated';

export type FieldBinding<Values extends FieldValues> = {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
};

/** Subscribes one component to one text value of a form, so typing re-renders only that field. */
export function useField<Values extends FieldValues>({ control, name }: FieldBinding<Values>) {
  const { t } = useLocalizer();
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  return {
    value: (field.value ?? '') as string,
    setValue: (value: string) => field.onChange(value),
    inputRef: field.ref,
    errorMessage:
      error &&
      (error.type === TRANSLATED_ERROR
        ? error.message
        : describeFieldError(t, toFieldError(error.message))),
  };
}
