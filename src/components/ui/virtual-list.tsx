import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';

export interface VirtualListHandle {
  scrollTo(index: number): void;
}

export interface VirtualListProps<Item> {
  ref: Ref<VirtualListHandle>;
  data: Item[];
  keyOf: (item: Item) => string;
  /** Only rows of one type are reused for each other. */
  typeOf?: (item: Item) => string;
  renderItem: (info: { item: Item }) => ReactElement;
  header?: ReactElement;
  endRoom: number;
  initialIndex: number;
  onVisible: (first: number, last: number) => void;
}

// Left on, this holds the old first row in place and hides one that is added above it.
const SCROLL_FREELY = { disabled: true };

export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({
    scrollTo: (index) => void list.current?.scrollToIndex({ index, animated: false }),
  }));
  return (
    <FlashList
      ref={list}
      data={props.data}
      keyExtractor={props.keyOf}
      getItemType={props.typeOf}
      renderItem={props.renderItem}
      ListHeaderComponent={props.header}
      contentContainerStyle={{ paddingBottom: props.endRoom }}
      // An index of 0 would scroll past the header.
      initialScrollIndex={props.initialIndex || undefined}
      onViewableItemsChanged={({ viewableItems }) =>
        props.onVisible(viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0)
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_FREELY}
    />
  );
}
