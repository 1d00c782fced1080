import { useMemo } from 'react';
import { tallyReview, type ReviewTally } from '@/db/rules/review';
import { assessed } from '@/db/store/derived';
import { useAppSelector } from '@/db/store/hooks';
import { sameStandings } from '@/db/store/equality';
import { selectHeaters } from '@/db/store/selectors';

/** Counted again only when a gap, a tick or a status changes, not on every keystroke. */
export function useReviewTally(): ReviewTally {
  const heaters = useAppSelector(selectHeaters, sameStandings);
  return useMemo(() => tallyReview(heaters.map(assessed)), [heaters]);
}
