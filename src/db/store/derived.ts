import { labelKey, type Heater } from '../heater';
import { assess, type AssessedHeater } from '../rules/assess';
import type { Finding } from '../rules/finding';
import { gapFindings } from '../rules/gap-findings';
import { hintFindings } from '../rules/hint-findings';

/** An edit replaces one heater object, so caching by object redoes the work for that row alone. */
function perHeater<Result>(derive: (heater: Heater) => Result): (heater: Heater) => Result {
  const results = new WeakMap<Heater, Result>();
  return (heater) => {
    let result = results.get(heater);
    if (result === undefined) results.set(heater, (result = derive(heater)));
    return result;
  };
}

export const assessed = perHeater((heater): AssessedHeater => ({
  heater,
  assessment: assess(heater),
}));
const gapFindingsOf = perHeater((heater) => gapFindings(assessed(heater)));
export const hintFindingsOf = perHeater(hintFindings);
export const labelKeyOf = perHeater((heater) => labelKey(heater.label));

/** Gaps, then hints. The hints may be read from an earlier state of the heater. */
export function findingsOf(heater: Heater, hintsFrom = heater): Finding[] {
  return [...gapFindingsOf(heater), ...hintFindingsOf(hintsFrom)];
}
