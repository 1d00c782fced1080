import { useIsFocused } from 'expo-router';
import type { Heater } from '@/db/heater';
import { useAppSelector } from '@/db/store/hooks';
import { selectHeaters } from '@/db/store/selectors';

/** The heaters, held still while the editor's screen covers this one, so typing there stays quick. */
export function useHeatersInView(): Heater[] {
  const inView = useIsFocused();
  return useAppSelector(selectHeaters, (a, b) => a === b || !inView);
}
