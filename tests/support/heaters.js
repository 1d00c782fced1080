import { CHECKLIST_ITEMS, newHeater } from '../../src/db/heater';

export const CREATED = '2027-01-05T10:00:00.000Z';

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
