import type { Heater } from '../heater';
import { fold, oneLine } from '../text';
import { withAssessment, type AssessedHeater } from './assess';
import { PRIORITY_POINTS, type Band } from './score';

// A fixed locale, so that a notebook has the same order on every device.
const compareLabels = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Highest rank first, then by label as people sort, then oldest first. */
export function orderBy(
  rows: readonly AssessedHeater[],
  rankOf: (row: AssessedHeater) => number,
): AssessedHeater[] {
  return rows
    .map((row) => ({ row, rank: rankOf(row), label: oneLine(fold(row.heater.label)) }))
    .sort(
      (a, b) =>
        b.rank - a.rank ||
        compareLabels(a.label, b.label) ||
        compareText(a.row.heater.createdAt, b.row.heater.createdAt) ||
        compareText(a.row.heater.id, b.row.heater.id),
    )
    .map(({ row }) => row);
}

/** Score first; priority only breaks ties. */
export function queueRank({ heater, assessment }: AssessedHeater): number {
  return assessment.score * 10 + PRIORITY_POINTS[heater.priority];
}

export function inQueueOrder(rows: readonly AssessedHeater[]): AssessedHeater[] {
  return orderBy(rows, queueRank);
}

export const isUnfiled = (heater: Heater): boolean => heater.status !== 'filed';

/** `assessed` lets a caller supply assessments that it has kept. */
export function planQueue(
  heaters: readonly Heater[],
  assessed: (heater: Heater) => AssessedHeater = withAssessment,
): AssessedHeater[] {
  return inQueueOrder(heaters.filter(isUnfiled).map((heater) => assessed(heater)));
}

export function countBands(rows: readonly AssessedHeater[]): Record<Band, number> {
  const counts = { flush_soon: 0, watch_sediment: 0, routine: 0 };
  for (const { assessment } of rows) counts[assessment.band]++;
  return counts;
}
