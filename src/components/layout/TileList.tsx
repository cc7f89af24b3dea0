import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

const keepTopRowsInView = { disabled: true };

interface TileListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  /** Rows are recycled, so they hold no input and no state. */
  render(item: Item, index: number): ReactElement;
  /** Tells apart rows of different shapes, such as headings. */
  kindOf?(item: Item): string;
  header?: ReactElement;
  empty?: ReactElement;
  /** The list scrolls to the top whenever this changes, such as a search query. */
  scrollResetKey?: unknown;
  /** Called once the first rows are on screen. */
  onFirstDraw?(): void;
}

/** A long list of read-only cards. */
export function TileList<Item>({
  items,
  keyOf,
  render,
  kindOf,
  header,
  empty,
  scrollResetKey,
  onFirstDraw,
}: TileListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);
  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }) => (
      <View className="w-full max-w-3xl self-center px-4 pb-3">{render(item, index)}</View>
    ),
    [render],
  );
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      getItemType={kindOf}
      onLoad={onFirstDraw}
      ListHeaderComponent={<View className="w-full max-w-3xl self-center px-4 pb-3">{header}</View>}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={keepTopRowsInView}
      keyboardShouldPersistTaps="handled"
    />
  );
}
