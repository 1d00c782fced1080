import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

// Left on, this holds the old first row in place and hides one that is added above it.
const SCROLL_FREELY = { disabled: true };
// Room to scroll the last row clear of Undo.
const END_ROOM = { paddingBottom: 72 };

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_FREELY}
      contentContainerStyle={END_ROOM}
      {...props}
    />
  );
}
