import type { Heater } from '@/db/heater';
import { sameOutline } from '@/db/store/equality';
import { useAppSelector } from '@/db/store/hooks';
import { selectHeater } from '@/db/store/selectors';

/** For showing a heater's name, place and score. Its notes may be behind, as typing redraws nothing. */
export function useHeaterOutline(id: string): Heater | undefined {
  return useAppSelector((state) => selectHeater(state, id), sameOutline);
}
