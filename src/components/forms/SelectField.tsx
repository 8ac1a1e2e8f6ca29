import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { colors, sizes } from '../../theme';
import ThemedText from '../common/ThemedText';
import Touchable from '../common/Touchable';
import FieldFrame, { type FieldLabels } from './FieldFrame';
import { inputStyles } from './inputStyles';

type Props = FieldLabels & {
  text: string;
  icon?: LucideIcon;
  errorMessage?: string;
  isDisabled?: boolean;
  onPress: () => unknown;
};

/** A field whose value is chosen in a sheet. */
export default function SelectField({
  text,
  icon: Icon = ChevronDown,
  isDisabled,
  onPress,
  ...frameProps
}: Props) {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[inputStyles.box, frameProps.errorMessage !== undefined && inputStyles.invalid]}
      >
        <ThemedText variant="input" numberOfLines={2} style={inputStyles.text}>
          {text}
        </ThemedText>
        <Icon color={colors.textSecondary} size={sizes.icon} />
      </Touchable>
    </FieldFrame>
  );
}
