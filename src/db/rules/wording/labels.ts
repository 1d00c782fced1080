import { PARTS } from './parts';
import { tagGroup, type Term } from './terms';

const SUBJECTS = { ...PARTS, ...tagGroup('POWER', 'WATER', 'HEATER', 'AREA', 'COVER') };
const SEPARATORS = new Set([':', '=', '-', '–', '—']);
const OPENS_ITEM = tagGroup('STOP', 'COMMA');

/**
 * Rewrites "gas: off hose: on" as "gas off, hose on". Line breaks are only spacing, so it is the
 * next label that ends an item.
 */
export function joinLabels(terms: Term[], words: string[]): void {
  let inList = false;
  for (let at = 1; at < terms.length; at++) {
    const separator = terms[at]!;
    if (separator.tag !== 'COMMA' || !SEPARATORS.has(words[separator.from]!)) continue;
    const label = terms[at - 1]!;
    if (!SUBJECTS[label.tag]) continue;
    if (OPENS_ITEM[terms[at - 2]?.tag ?? 'STOP']) {
      terms.splice(at, 1);
      inList = true;
    } else if (inList && words[separator.from] === ':') terms.splice(at - 1, 2, separator, label);
  }
}
