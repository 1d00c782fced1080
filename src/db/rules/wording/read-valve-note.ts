import once from 'lodash/once';
import { setOf } from './entries';
import { joinLabels } from './labels';
import { buildLexicon } from './lexicon';
import { mentionsValveOrHose } from './mentions';
import { resolveParts } from './parts';
import { findOpenProblem } from './problems';
import { markScopes } from './scopes';
import { readSteps, type Steps } from './steps';
import { readTerms, type Reading, type Term } from './terms';
import { ON_THE_HEATER, OTHER_NAMES, VALVE_NOTE } from './vocabulary/valve-note';
import type { WordSpan } from './words';

interface StandIns {
  otherName: WordSpan | null;
  slip: (WordSpan & { meant: string }) | null;
}

interface ValveNoteReading extends StandIns {
  steps: Steps;
  openProblem: WordSpan | null;
}

const NONE: StandIns = { otherName: null, slip: null };
const lexicon = once(() => buildLexicon(VALVE_NOTE));
const OTHER_NAME_SET = setOf(`${OTHER_NAMES}, shut|drain off`);
const ON_THE_HEATER_SET = setOf(ON_THE_HEATER);

function findOtherName(terms: Term[], words: string[]): WordSpan | null {
  for (const term of terms) {
    const { tag, to } = term;
    if (tag === 'TAP') {
      const nearby = words.slice(Math.max(0, to - 4), to + 9);
      if (nearby.some((word) => ON_THE_HEATER_SET.has(word))) return term;
    } else if (tag === 'DRAIN_VALVE' || tag === 'RELIEF' || tag === 'SUPPLY' || tag === 'POWER') {
      for (let from = term.from; from < to; from++) {
        if (OTHER_NAME_SET.has(words.slice(from, to).join(' '))) return { from, to };
      }
    }
  }
  return null;
}

/** What stands in for the word valve or hose in a note that has neither. */
function findStandIns({ words, entries }: Reading, terms: Term[]): StandIns {
  const meant = words.map((word, at) => entries[at]?.word ?? word);
  const slip = meant.findIndex((word, at) => word !== words[at] && /^(valve|hose)/.test(word));
  return {
    otherName: findOtherName(terms, meant),
    slip: slip < 0 ? null : { from: slip, to: slip + 1, meant: meant[slip]! },
  };
}

/** `hasFollowUp` spares looking for a fault, as it would call for nothing more. */
export function readValveNote(note: string, hasFollowUp: boolean): ValveNoteReading {
  const reading = readTerms(note, lexicon());
  const { words } = reading;
  const terms = resolveParts(reading);
  joinLabels(terms, words);
  markScopes(terms);
  const { otherName, slip } = mentionsValveOrHose(note) ? NONE : findStandIns(reading, terms);
  const openProblem = hasFollowUp ? null : findOpenProblem(terms, words);
  return { steps: readSteps(terms), openProblem, otherName, slip };
}
