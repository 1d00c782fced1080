import { CHECKLIST_ITEMS, newHeater } from '../../src/db/heater';
import { EMPTY_NOTEBOOK } from '../../src/db/notebook';

const CREATED = '2027-01-05T10:00:00.000Z';

export const documentOf = (heaters) => JSON.stringify({ ...EMPTY_NOTEBOOK, version: 1, heaters });

/** A checklist with its first `count` items ticked. */
export const ticks = (count) =>
  Object.fromEntries(CHECKLIST_ITEMS.map((item, index) => [item, index < count]));

/** A heater as Add leaves it, with only a label. Its id follows the label. */
export function bareHeater(fields = {}) {
  const label = fields.label ?? 'Basement';
  return { ...newHeater(`id-${label.replace(/\W+/g, '-')}`, CREATED), label, ...fields };
}

/** A heater with nothing missing, which scores 1. */
export const completeHeater = (fields = {}) =>
  bareHeater({
    checkDateNote: '2026-03-01',
    locationNote: 'Behind the furnace',
    clarityNote: 'Two buckets drawn',
    clarityLevel: 'clear',
    valveHoseAction: 'Closed drain valve, hose removed',
    followUpNote: 'Nothing to follow up',
    priority: 'low',
    checklist: ticks(5),
    status: 'flushed',
    ...fields,
  });

/** Heaters that score 3, 10 and 6, and a filed one. */
export const queueHeaters = () => [
  completeHeater({ label: 'Three', clarityLevel: 'cloudy' }),
  completeHeater({
    label: 'Ten',
    priority: 'high',
    clarityLevel: 'gritty',
    status: 'planned',
    checklist: ticks(0),
  }),
  completeHeater({ label: 'Six', priority: 'high', clarityLevel: 'cloudy' }),
  completeHeater({ label: 'Done', status: 'filed' }),
];

export const QUEUE_TEXT = [
  '[10] Flush soon — Ten — Finish flush checklist (0/5), then flush',
  '[6] Watch sediment — Six — Recheck sediment at next seasonal check',
  '[3] Routine check — Three — Log routine check',
].join('\n');
