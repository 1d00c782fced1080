import type { Heater } from '@/db/heater';
import type { AssessedHeater } from '@/db/rules/assess';
import type { ReviewSection } from '@/db/rules/review';

export type ReviewItem =
  | { type: 'section'; id: ReviewSection; rows: AssessedHeater[] }
  /** `listed` is the heater as it was when the list was drawn up. */
  | { type: 'heater'; id: string; listed: Heater };

export function reviewItems(
  sections: Record<ReviewSection, AssessedHeater[]>,
  showFiled: boolean,
): ReviewItem[] {
  return (['incomplete', 'ready', 'filedWithGaps'] as const).flatMap((id): ReviewItem[] => {
    const rows = sections[id];
    if (rows.length === 0) return [];
    const shown = id === 'filedWithGaps' && !showFiled ? [] : rows;
    return [
      { type: 'section', id, rows },
      ...shown.map(({ heater }) => ({ type: 'heater' as const, id: heater.id, listed: heater })),
    ];
  });
}
