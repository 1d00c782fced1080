import type { Heater } from '../heater';
import { findGaps, scoringGapCount, type Gap } from './gaps';
import { nextActionFor } from './next-action';
import { readinessOf } from './readiness';
import { bandOf, pointsFor, scoreOf, type Band, type Points } from './score';

export interface Assessment {
  score: number;
  band: Band;
  nextAction: string;
  readiness: number;
  gaps: Gap[];
  points: Points;
}

export interface AssessedHeater {
  heater: Heater;
  assessment: Assessment;
}

export function assess(heater: Heater): Assessment {
  const gaps = findGaps(heater);
  const readiness = readinessOf(heater.checklist);
  const points = pointsFor(heater, scoringGapCount(gaps), readiness);
  const score = scoreOf(points);
  const band = bandOf(score);
  const nextAction = nextActionFor(heater.status, gaps, band, readiness);
  return { score, band, nextAction, readiness, gaps, points };
}

export function withAssessment(heater: Heater): AssessedHeater {
  return { heater, assessment: assess(heater) };
}
