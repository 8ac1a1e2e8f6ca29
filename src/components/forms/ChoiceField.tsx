import type { FieldValues } from 'react-hook-form';
import ChoiceChips from '../common/ChoiceChips';
import type { Choice } from '../common/choices';
import SegmentedControl from '../common/SegmentedControl';
import FieldFrame, { type FieldLabels } from './FieldFrame';
import { useField, type FieldBinding } from './useField';

type Props<Values extends FieldValues> = FieldBinding<Values> &
  FieldLabels & {
    choices: readonly Choice<string>[];
    /** Shows chips in this many columns, instead of one row of segments. */
    columnCount?: number;
    isDisabled?: boolean;
    onChange?: () => void;
  };

export default function ChoiceField<Values extends FieldValues>({
  control,
  name,
  choices,
  columnCount,
  isDisabled,
  onChange,
  ...labels
}: Props<Values>) {
  const { value, setValue } = useField({ control, name });

  function selectValue(nextValue: string): void {
    setValue(nextValue);
    onChange?.();
  }

  const choiceProps = { choices, value, onChange: selectValue, isDisabled };
  return (
    <FieldFrame {...labels}>
      {columnCount ? (
        <ChoiceChips {...choiceProps} columnCount={columnCount} />
      ) : (
        <SegmentedControl {...choiceProps} />
      )}
    </FieldFrame>
  );
}
