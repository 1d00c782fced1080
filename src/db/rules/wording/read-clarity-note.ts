import once from 'lodash/once';
import type { ClarityLevel } from '../../heater';
import { markScopes } from './scopes';
import { buildLexicon, readTerms, type Tag } from './terms';
import { CLARITY_NOTE } from './vocabulary/clarity-note';

const lexicon = once(() => buildLexicon(CLARITY_NOTE));

/** The tags that the note affirms of this flush. */
function affirmedTags(note: string): Partial<Record<Tag, true>> {
  const { terms } = readTerms(note, lexicon());
  markScopes(terms);
  const seen: Partial<Record<Tag, true>> = {};
  let hearsay = false;
  let few = -1;
  for (let at = 0; at < terms.length; at++) {
    const { tag, mood, negated, clause } = terms[at]!;
    if (tag === 'OTHER') continue;
    if (tag === 'REPORTED') hearsay = true;
    else if (tag === 'STOP' || tag === 'BUT' || tag === 'COMMA' || tag === 'NOW') hearsay = false;
    if (hearsay || mood !== 'fact' || negated !== 'no' || terms[at + 1]?.tag === 'FREE') continue;
    if (tag === 'FEW') few = clause;
    if (tag === 'NEARLY' && terms[at + 1]?.tag !== 'CLEAR' && terms[at - 1]?.tag !== 'CLEAR')
      continue;
    if (terms[at - 1]?.tag === 'LESS') seen.TINGE = true;
    else seen[tag === 'GRIT' && few === clause ? 'TINGE' : tag] = true;
  }
  return seen;
}

/** The level that a note plainly records, or null if it is mixed, changing or unclear. */
export function readClarityNote(note: string): Exclude<ClarityLevel, 'unknown'> | null {
  const seen = affirmedTags(note);
  const gritty = seen.GRITTY || seen.GRIT;
  if (seen.UNSEEN || seen.CHANGED) return null;
  if (seen.CLEAR) {
    return gritty || seen.CLOUDY || seen.TINGE || seen.NEARLY || seen.UNTIL ? null : 'clear';
  }
  if (seen.AT_FIRST && seen.THEN) return null;
  if (seen.CLOUDY) return gritty ? null : 'cloudy';
  return gritty ? 'gritty' : null;
}
