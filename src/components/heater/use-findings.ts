import type { Heater } from '@/db/heater';
import type { Finding } from '@/db/rules/finding';
import { findingsOf } from '@/db/store/derived';
import { useAppSelector } from '@/db/store/hooks';

/** Gaps follow every keystroke; hints wait for a pause, so that none appears in mid-word. */
export function useFindings(heater: Heater): Finding[] {
  const atLastPause = useAppSelector(({ editor }) =>
    editor?.id === heater.id ? editor.atLastPause : null,
  );
  return findingsOf(heater, atLastPause ?? heater);
}
