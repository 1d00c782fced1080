import isEqual from 'lodash/isEqual';
import isEqualWith from 'lodash/isEqualWith';
import type { Heater } from '../heater';
import type { Finding } from '../rules/finding';
import { assessed } from './derived';

// Each of these lets a screen pass over the keystrokes that cannot change what it shows.

function sameRows(a: Heater[], b: Heater[], alike: (a: Heater, b: Heater) => boolean): boolean {
  if (a === b) return true;
  if (a.length !== b.length) return false;
  for (let at = 0; at < a.length; at++) {
    if (a[at] !== b[at] && !(a[at]!.id === b[at]!.id && alike(a[at]!, b[at]!))) return false;
  }
  return true;
}

export function sameButForRow(a: Heater[], b: Heater[], id: string | undefined): boolean {
  return sameRows(a, b, (heater) => heater.id === id);
}

function sameStanding(a: Heater, b: Heater): boolean {
  return (
    a.status === b.status &&
    a.checklist === b.checklist &&
    isEqual(assessed(a).assessment.gaps, assessed(b).assessment.gaps)
  );
}

/** The same gaps, ticks and status on every row. */
export function sameStandings(a: Heater[], b: Heater[]): boolean {
  return sameRows(a, b, sameStanding);
}

const IN_OUTLINE = ['id', 'label', 'locationNote', 'priority', 'clarityLevel'] as const;

/** The same in everything but the wording of the date and the three long notes. */
export function sameOutline(a: Heater | undefined, b: Heater | undefined): boolean {
  if (!a || !b || a === b) return a === b;
  return IN_OUTLINE.every((field) => a[field] === b[field]) && sameStanding(a, b);
}

/** A fix is worked out afresh when it is tapped, so only what is shown has to match. */
export function sameFindings(a: Finding[], b: Finding[]): boolean {
  return isEqualWith(a, b, (value) => typeof value === 'function' || undefined);
}
