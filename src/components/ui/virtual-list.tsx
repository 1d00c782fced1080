import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';

export interface VirtualListHandle {
  /** The first row comes with the header above it. */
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
  // An index of 0 would scroll past the header.
  const [initialIndex] = useState(props.initialIndex || undefined);
  useImperativeHandle(ref, () => ({
    scrollTo(index) {
      if (index === 0) list.current?.scrollToTop({ animated: false });
      else void list.current?.scrollToIndex({ index, animated: false });
    },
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
      initialScrollIndex={initialIndex}
      onViewableItemsChanged={({ viewableItems }) =>
        props.onVisible(viewableItems[0]?.index ?? 0, viewableItems.at(-1)?.index ?? 0)
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_FREELY}
    />
  );
}
