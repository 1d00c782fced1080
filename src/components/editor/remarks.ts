import { TEXT_LIMITS, type TextField } from '@/db/heater';
import { partsMentioned } from '@/db/rules/wording/mentions';
import { selectDuplicate, selectHeater } from '@/db/store/selectors';
import type { RootState } from '@/db/store/store';
import { countOf, isBlank, lengthOf, listOf, oneLine } from '@/db/text';
import type { Tone } from '../ui/theme';

const NEAR_LIMIT = 15;

interface Remark {
  text: string;
  tone: Tone;
}

/** The line under a text field that has no error. */
export function selectRemark(state: RootState, id: string, field: TextField): Remark | null {
  const heater = selectHeater(state, id);
  if (!heater || isBlank(heater[field])) return null;

  const duplicate = field === 'label' && selectDuplicate(state, heater);
  if (duplicate) {
    const where = isBlank(duplicate.locationNote)
      ? 'no location recorded'
      : oneLine(duplicate.locationNote);
    return { text: `Another heater has this label (${where}).`, tone: 'caution' };
  }

  const left = TEXT_LIMITS[field] - lengthOf(heater[field]);
  const room = left >= 0 && left <= NEAR_LIMIT ? [`${countOf(left, 'character')} left`] : [];
  if (field !== 'valveHoseAction') return room[0] ? { text: room[0], tone: 'muted' } : null;

  const parts = partsMentioned(heater[field]).map((part) => `the ${part}`);
  const wording =
    parts.length > 0 ? `Mentions ${listOf(parts)}` : 'No mention of valve or hose yet';
  return { text: [wording, ...room].join(' · '), tone: parts.length > 0 ? 'good' : 'caution' };
}
