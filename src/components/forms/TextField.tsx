import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormats';
import Caption from '../common/Caption';
import FieldFrame, { type FieldLabels } from './FieldFrame';
import { inputStyles, TEXT_INPUT_PROPS } from './inputStyles';
import { useField, type FieldBinding } from './useField';

export type TextFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  FieldLabels &
  Omit<TextInputProps, 'value' | 'onChangeText'> & {
    /** A unit or a link at the end of the box. */
    suffix?: ReactNode;
    /** Hides the value until the field is focused. */
    isMasked?: boolean;
  };

export default function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isLabelHidden,
  labelAction,
  hint,
  suffix,
  isMasked,
  style,
  ...inputProps
}: TextFieldProps<Values>) {
  const { value, setValue, inputRef, errorMessage } = useField({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const isValueHidden = isMasked && !isFocused && value !== '';
  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      labelAction={labelAction}
      hint={hint}
      errorMessage={errorMessage}
      isFocused={isFocused}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          errorMessage !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          {...TEXT_INPUT_PROPS}
          returnKeyType="done"
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          // As text, the mask would leave the caret inside the number once that replaces it.
          value={isValueHidden ? '' : value}
          placeholder={isValueHidden ? HIDDEN_AMOUNT : inputProps.placeholder}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputStyles.text, style]}
        />
        {typeof suffix === 'string' ? <Caption>{suffix}</Caption> : suffix}
      </View>
    </FieldFrame>
  );
}
