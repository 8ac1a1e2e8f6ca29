import Check from 'lucide-react-native/icons/check';
import { useState, type ComponentProps } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLocalizer } from '../../store/FormatterContext';
import { colors, sizes, spacing } from '../../theme';
import Caption from '../common/Caption';
import Divider from '../common/Divider';
import ListRow from '../common/ListRow';
import ThemedText from '../common/ThemedText';
import SearchField, { matchesQuery } from '../forms/SearchField';

export type Option<Value> = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'titleColor' | 'leading' | 'icon'
> & {
  value: Value;
  subtitle?: string;
};

export type OptionSheetContent<Value> = {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
};

type Props<Value> = OptionSheetContent<Value> & { onSelect: (value: Value) => void };

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function InsetDivider() {
  return <Divider isInset />;
}

export default function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <>
      <View style={styles.header}>
        <ThemedText role="heading" variant="pageTitle" numberOfLines={2}>
          {title}
        </ThemedText>
        {isSearchable && (
          <SearchField label={t('common.search')} query={query} onChange={setQuery} />
        )}
      </View>
      <FlatList
        data={options.filter(option => matchesQuery(query, [option.title, option.subtitle]))}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={isSearchable && styles.searchableList}
        ItemSeparatorComponent={InsetDivider}
        ListEmptyComponent={<Caption style={styles.empty}>{t('common.noMatches')}</Caption>}
        renderItem={({ item: { value, ...rowProps } }) => (
          <ListRow
            {...rowProps}
            aria-selected={value === selectedValue}
            trailing={value === selectedValue && <Check color={colors.accent} size={sizes.icon} />}
            onPress={() => onSelect(value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  // A fixed height keeps the search field still while the matches change.
  searchableList: { height: sizes.row * 9 },
  empty: { padding: spacing.xl, textAlign: 'center' },
});
