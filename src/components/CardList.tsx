import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ListSegment } from './ListSegment';
import { useKeyChangeEffect } from './useKeyChangeEffect';
import { useLayout } from './useLayout';

type Props<Item> = {
  items: readonly Item[];
  /** Scrolls with the list, above it. */
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** Matches the width of a `Screen` that has two panes. */
  hasTwoPanes?: boolean;
  /** Identifies the items on show. A new value scrolls back to the top. */
  scrollKey?: string;
  getKey(item: Item, index: number): string;
  renderItem(item: Item): ReactElement;
};

/** A virtualised list that looks like a `ListCard`. It goes in a `Screen` with `hasList`. */
export function CardList<Item>({
  items,
  header,
  footer,
  empty,
  hasTwoPanes,
  scrollKey,
  getKey,
  renderItem,
}: Props<Item>): ReactElement {
  const { columnStyle } = useLayout(hasTwoPanes);
  const listRef = useRef<FlatList<Item>>(null);
  useKeyChangeEffect(scrollKey, () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  );
  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <ListSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </ListSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[columnStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
});
