import isEqual from 'lodash/isEqual';
import type { Heater } from '../heater';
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

/** The same gaps, ticks and status on every row. */
export function sameFindings(a: Heater[], b: Heater[]): boolean {
  return sameRows(
    a,
    b,
    (before, after) =>
      before.status === after.status &&
      before.checklist === after.checklist &&
      isEqual(assessed(before).assessment.gaps, assessed(after).assessment.gaps),
  );
}
