export type Choice<Value> = { value: Value; label: string };

/** The props of a control that selects one of a few values. */
export type ChoiceProps<Value> = {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};
