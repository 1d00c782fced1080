import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { Heater } from '@/db/heater';
import { useAppSelector, useAppStore } from '@/db/store/hooks';
import { selectHeaters, selectOpenId } from '@/db/store/selectors';

/**
 * The heaters as they were when the list was last drawn up, so that mending or filing one never
 * moves it. The list is drawn up again on `refresh`, on a change of filter, when a heater is
 * added or deleted, and when the user comes back to it from the editor.
 */
export function useListedHeaters(filter: string): { listed: Heater[]; refresh: () => void } {
  const store = useAppStore();
  const inView = useIsFocused();
  const count = useAppSelector((state) => selectHeaters(state).length);
  const editing = useAppSelector((state) => selectOpenId(state, 'review') !== undefined);
  const away = editing || !inView;
  const current = (): Heater[] => selectHeaters(store.getState());

  const [held, setHeld] = useState(() => ({ filter, count, away, listed: current() }));
  const outdated = held.filter !== filter || held.count !== count || (held.away && !away);
  if (outdated || held.away !== away) {
    setHeld({ filter, count, away, listed: outdated ? current() : held.listed });
  }
  return { listed: held.listed, refresh: () => setHeld({ ...held, listed: current() }) };
}
