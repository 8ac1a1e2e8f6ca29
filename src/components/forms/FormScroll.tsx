import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { spacing } from '../../theme';
import { pageStyles } from '../common/pageStyles';
import Stack from '../common/Stack';

type Props<Item> = {
  children?: ReactNode;
  /** Rows of fields after `children`, for a form too long to render at once. */
  items?: readonly Item[];
  renderItem?: ListRenderItem<Item>;
  keyExtractor?: (item: Item) => string;
  listFooter?: ReactElement;
};

/** A field passes its view when it gains focus or shows an error, to be scrolled into view. */
export const RevealFieldContext = createContext<(field: View | null) => void>(() => undefined);

/** Scrolls a form and keeps the active field visible when the keyboard shrinks the page. */
export default function FormScroll<Item>({
  children,
  items = [],
  renderItem,
  keyExtractor,
  listFooter,
}: Props<Item>) {
  const viewport = useRef<View>(null);
  const list = useRef<FlatList<Item>>(null);
  const activeField = useRef<View>(null);
  const scrollOffset = useRef(0);

  const [revealField] = useState(() => (field: View | null) => {
    activeField.current = field;
    viewport.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) =>
      field?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const overflowBelow = fieldTop + fieldHeight + spacing.md - (viewportTop + viewportHeight);
        const distance = Math.min(Math.max(overflowBelow, 0), fieldTop - viewportTop);
        if (distance !== 0)
          list.current?.scrollToOffset({ offset: scrollOffset.current + distance });
      }),
    );
  });

  return (
    <View ref={viewport} onLayout={() => revealField(activeField.current)} style={styles.viewport}>
      <RevealFieldContext value={revealField}>
        <FlatList
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={keyExtractor}
          initialNumToRender={14}
          keyboardShouldPersistTaps="handled"
          onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
          contentContainerStyle={pageStyles.listContent}
          ListHeaderComponent={children ? <Stack edge="header">{children}</Stack> : null}
          ListFooterComponent={listFooter}
        />
      </RevealFieldContext>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
