import type { Finding } from '@/db/rules/finding';
import { findingsOf } from '@/db/store/derived';
import { sameFindings } from '@/db/store/equality';
import { useAppSelector } from '@/db/store/hooks';
import { selectHeater } from '@/db/store/selectors';

/** Gaps follow every keystroke; hints wait for a pause, so that none appears in mid-word. */
export function useFindings(id: string): Finding[] {
  return useAppSelector((state) => {
    const heater = selectHeater(state, id);
    const atLastPause = state.editor?.id === id ? state.editor.atLastPause : null;
    return heater ? findingsOf(heater, atLastPause ?? heater) : [];
  }, sameFindings);
}
