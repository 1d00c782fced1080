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

interface Editing {
  /** A heater being added goes first. */
  newId?: string;
  /** A heater being edited is placed as it was before. */
  asOpened?: Heater | null;
}

/** The ids that Rows lists. */
export function orderRows(
  heaters: readonly Heater[],
  sort: RowSort,
  status: Status | 'all',
  { newId, asOpened }: Editing = {},
): string[] {
  const shown = heaters
    .map((heater) => (heater.id === asOpened?.id ? asOpened : heater))
    .filter((heater) => heater.id !== newId && (status === 'all' || heater.status === status));
  const ids = orderBy(shown.map(assessed), RANKS[sort]).map(({ heater }) => heater.id);
  return newId && heaters.some(({ id }) => id === newId) ? [newId, ...ids] : ids;
}
