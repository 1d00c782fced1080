import { CLARITY_NAMES, PRIORITY_NAMES, STATUS_NAMES, type Heater } from '../heater';
import { countOf } from '../text';
import type { AssessedHeater } from './assess';
import { scoringGapCount } from './gaps';
import { FULL_READINESS } from './readiness';

const MOSTLY = 0.6;

export interface ScoreTerm {
  name: string;
  points: number;
}

const nameClarity = ({ clarityLevel }: Heater): string =>
  clarityLevel === 'unknown' ? 'Clarity unknown' : CLARITY_NAMES[clarityLevel];

const namePriority = ({ priority }: Heater): string => `${PRIORITY_NAMES[priority]} priority`;

export function scoreTerms({ heater, assessment }: AssessedHeater): ScoreTerm[] {
  const { points, readiness } = assessment;
  const gapCount = scoringGapCount(assessment.gaps);
  return [
    { name: 'Every heater', points: points.base },
    { name: namePriority(heater), points: points.priority },
    { name: nameClarity(heater), points: points.clarity },
    {
      name: gapCount === 0 ? 'No missing details' : countOf(gapCount, 'missing detail'),
      points: points.gaps,
    },
    { name: `Checklist ${readiness}/${FULL_READINESS}`, points: points.readiness },
    {
      name: points.status > 0 ? 'Not yet flushed' : STATUS_NAMES[heater.status],
      points: points.status,
    },
  ];
}

/** One line that says why a heater ranks where it does. */
export function factsLine({ heater, assessment }: AssessedHeater): string {
  const { points, readiness, score } = assessment;
  const gapCount = scoringGapCount(assessment.gaps);
  const unrecorded =
    points.gaps + points.readiness + (heater.clarityLevel === 'unknown' ? points.clarity : 0);
  const facts = [
    nameClarity(heater),
    namePriority(heater),
    `checklist ${readiness}/${FULL_READINESS}`,
    points.status > 0 ? 'not yet flushed' : heater.status,
  ];
  if (gapCount > 0) {
    facts.push(
      unrecorded > score * MOSTLY
        ? 'score comes mostly from missing details'
        : countOf(gapCount, 'missing detail'),
    );
  }
  return facts.join(' · ');
}
