import { Switch } from 'react-native';
import { colors } from '../../theme';

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
};

export default function Toggle({ label, isOn, onChange, isDisabled }: Props) {
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={value => void onChange(value)}
      thumbColor={colors.textPrimary}
      trackColor={{ false: colors.inputBorder, true: colors.accent }}
    />
  );
}
