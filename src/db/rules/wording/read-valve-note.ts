import once from 'lodash/once';
import { setOf } from './entries';
import { resolveParts } from './parts';
import { findOpenProblem } from './problems';
import { markScopes } from './scopes';
import { readSteps, type Steps } from './steps';
import { buildLexicon, readTerms, type Term } from './terms';
import { ON_THE_HEATER, OTHER_NAMES, VALVE_NOTE } from './vocabulary/valve-note';
import type { WordSpan } from './words';

export interface ValveNoteReading {
  steps: Steps;
  openProblem: WordSpan | null;
  otherName: WordSpan | null;
  slip: (WordSpan & { meant: string }) | null;
}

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

/** `namesPart` says that the note has the word valve or hose, so no stand-in is looked for. */
export function readValveNote(note: string, namesPart: boolean): ValveNoteReading {
  const reading = readTerms(note, lexicon());
  const { words, slips } = reading;
  const terms = resolveParts(reading);
  markScopes(terms);
  const slip = namesPart ? undefined : slips.find((at) => /^(valve|hose)/.test(words[at]!));
  return {
    steps: readSteps(terms),
    openProblem: findOpenProblem(terms, words),
    otherName: namesPart ? null : findOtherName(terms, words),
    slip: slip === undefined ? null : { from: slip, to: slip + 1, meant: words[slip]! },
  };
}
