import type { Heater, Status } from '../heater';
import type { AssessedHeater } from '../rules/assess';
import { orderBy, queueRank } from '../rules/queue';
import { assessed } from './derived';
import type { RowSort } from './view-slice';

const RANKS: Record<RowSort, (row: AssessedHeater) => number> = {
  score: queueRank,
  label: () => 0,
  edited: ({ heater }) => Date.parse(heater.updatedAt),
};

/** The ids that Rows lists. `newId`, a heater being added, goes first whatever the filter. */
export function orderRows(
  heaters: readonly Heater[],
  sort: RowSort,
  status: Status | 'all',
  newId: string | undefined,
): string[] {
  const shown = heaters.filter(
    (heater) => heater.id !== newId && (status === 'all' || heater.status === status),
  );
  const ids = orderBy(shown.map(assessed), RANKS[sort]).map(({ heater }) => heater.id);
  return newId && heaters.some(({ id }) => id === newId) ? [newId, ...ids] : ids;
}
