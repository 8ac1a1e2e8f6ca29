import { Platform, type Role } from 'react-native';

/** iOS has no trait for the `tab` role, so VoiceOver would not announce one as a control. */
export const TAB_ROLE = Platform.select<Role>({ ios: 'button', default: 'tab' });

export type Choice<Value> = { value: Value; label: string };

/** The props of a control that selects one of a few values. */
export type ChoiceProps<Value> = {
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};
