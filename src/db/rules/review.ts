import { CHECKLIST_ITEMS, type ChecklistItem } from '../heater';
import type { AssessedHeater } from './assess';
import type { Gap, GapField } from './gaps';
import { isUnfiled, orderBy, queueRank } from './queue';

export interface ReviewTally {
  total: number;
  complete: number;
  /** This and the rest are counted over unfiled heaters. */
  incomplete: number;
  gapsByField: Partial<Record<GapField, number>>;
  unticked: Partial<Record<ChecklistItem, number>>;
}

export function tallyReview(rows: readonly AssessedHeater[]): ReviewTally {
  const tally: ReviewTally = {
    total: rows.length,
    complete: 0,
    incomplete: 0,
    gapsByField: {},
    unticked: {},
  };
  const { gapsByField, unticked } = tally;
  for (const { heater, assessment } of rows) {
    if (assessment.gaps.length === 0) tally.complete++;
    if (!isUnfiled(heater)) continue;
    if (assessment.gaps.length > 0) tally.incomplete++;
    for (const { field } of assessment.gaps) gapsByField[field] = (gapsByField[field] ?? 0) + 1;
    for (const item of CHECKLIST_ITEMS) {
      if (!heater.checklist[item]) unticked[item] = (unticked[item] ?? 0) + 1;
    }
  }
  return tally;
}

export function gapsIn({ assessment }: AssessedHeater, field: GapField | null): Gap[] {
  return field ? assessment.gaps.filter((gap) => gap.field === field) : assessment.gaps;
}

export type ReviewSection = 'incomplete' | 'ready' | 'filedWithGaps';

function mostBlocking(row: AssessedHeater): number {
  const { gaps } = row.assessment;
  const blocking = gaps.filter((gap) => gap.blocking).length;
  return (blocking * 10 + gaps.length) * 1000 + queueRank(row);
}

const flushedFirst = (row: AssessedHeater): number =>
  (row.heater.status === 'flushed' ? 1000 : 0) + queueRank(row);

/** With a `field`, only the heaters that have a gap there. */
export function reviewSections(
  rows: readonly AssessedHeater[],
  field: GapField | null,
): Record<ReviewSection, AssessedHeater[]> {
  const withGaps = rows.filter((row) => gapsIn(row, field).length > 0);
  const complete = field ? [] : rows.filter(({ assessment }) => assessment.gaps.length === 0);
  return {
    incomplete: orderBy(
      withGaps.filter(({ heater }) => isUnfiled(heater)),
      mostBlocking,
    ),
    ready: orderBy(
      complete.filter(({ heater }) => isUnfiled(heater)),
      flushedFirst,
    ),
    filedWithGaps: orderBy(
      withGaps.filter(({ heater }) => !isUnfiled(heater)),
      mostBlocking,
    ),
  };
}
