import Search from 'lucide-react-native/icons/search';
import { TextInput, View } from 'react-native';
import { colors, sizes } from '../../theme';
import { inputStyles, TEXT_INPUT_PROPS } from './inputStyles';

type Props = { label: string; query: string; onChange: (query: string) => void };

export function matchesQuery(
  query: string,
  texts: readonly (string | null | undefined)[],
): boolean {
  const searchTerm = query.trim().toLowerCase();
  return texts.some(text => text?.toLowerCase().includes(searchTerm));
}

export default function SearchField({ label, query, onChange }: Props) {
  return (
    <View style={[inputStyles.box, { borderColor: colors.border }]}>
      <Search color={colors.textSecondary} size={sizes.icon} />
      <TextInput
        {...TEXT_INPUT_PROPS}
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        style={inputStyles.text}
      />
    </View>
  );
}
