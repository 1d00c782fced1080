import once from 'lodash/once';
import { keysOf, type ClarityLevel } from '../../heater';
import { buildLexicon, type Tag } from './lexicon';
import { markScopes } from './scopes';
import { readTerms, tagGroup } from './terms';
import { CLARITY_NOTE } from './vocabulary/clarity-note';

const lexicon = once(() => buildLexicon(CLARITY_NOTE));

const LEVELS = tagGroup('CLEAR', 'CLOUDY', 'GRITTY', 'GRIT');
const TELLING = tagGroup(...keysOf(CLARITY_NOTE), 'THEN');

/** The tags that the note affirms of this flush. */
function affirmedTags(note: string): Partial<Record<Tag, true>> {
  const { terms, words } = readTerms(note, lexicon());
  markScopes(terms);
  let seen: Partial<Record<Tag, true>> = {};
  let hearsay = false;
  let turnsToToday = false;
  let few = -1;
  for (let at = 0, count = terms.length; at < count; at++) {
    const term = terms[at]!;
    const { tag } = term;
    if (tag === 'OTHER') continue;
    if (tag === 'STOP' || tag === 'BUT' || tag === 'COMMA' || tag === 'NOW') {
      hearsay = false;
      // "Now" does not count, as it may mean later in the same flush.
      turnsToToday ||= tag === 'NOW' && terms[at - 1]?.tag === 'STOP' && words[term.from] !== 'now';
      continue;
    }
    hearsay ||= tag === 'REPORTED';
    if (!TELLING[tag]) continue;
    if (hearsay || term.mood !== 'fact' || term.negated !== 'no') continue;
    const before = terms[at - 1]?.tag;
    const after = terms[at + 1]?.tag;
    const answeredNo = words[term.to] === ':' && terms[at + 2]?.tag === 'NO';
    if (answeredNo || after === 'FREE') continue;
    if (tag === 'NEARLY' && after !== 'CLEAR' && before !== 'CLEAR') continue;
    // After "Oct: clear. Today: cloudy", only today counts.
    if (turnsToToday && LEVELS[tag]) [seen, turnsToToday] = [{}, false];
    if (tag === 'FEW') few = term.clause;
    seen[before === 'LESS' || (tag === 'GRIT' && few === term.clause) ? 'TINGE' : tag] = true;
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
