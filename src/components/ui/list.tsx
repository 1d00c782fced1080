import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { VirtualList, type VirtualListHandle, type VirtualListProps } from './virtual-list';

// Room to scroll the last row clear of Undo.
const END_ROOM = 72;

/** What each list last showed. It is kept out here because a hidden tab is not mounted. */
const places = new Map<string, { arrangement: string; first: number; last: number }>();

type Content = 'data' | 'keyOf' | 'typeOf' | 'renderItem' | 'header';

interface Props<Item> extends Pick<VirtualListProps<Item>, Content> {
  name: string;
  /** The sort and filter. A new one starts the list at the top. */
  arrangement?: string;
  /** When this key or its place changes, its row is brought into view. */
  followed?: string;
}

export function List<Item>({
  name,
  arrangement = '',
  followed,
  ...content
}: Props<Item>): ReactElement {
  const { data, keyOf } = content;
  const list = useRef<VirtualListHandle>(null);
  const place = places.get(name);
  const first = place?.arrangement === arrangement ? place.first : 0;

  const index = followed ? data.findIndex((item) => keyOf(item) === followed) : -1;
  const follow = useEffectEvent(() => {
    const shown = places.get(name);
    if (index === 0 || (shown && (index < shown.first || index >= shown.last)))
      list.current?.scrollTo(index);
  });
  useEffect(() => {
    if (index >= 0) follow();
  }, [followed, index]);

  return (
    <VirtualList
      key={arrangement}
      ref={list}
      {...content}
      endRoom={END_ROOM}
      initialIndex={first < data.length ? first : 0}
      onVisible={(top, last) => places.set(name, { arrangement, first: top, last })}
    />
  );
}
