import { CHECKLIST_ITEMS, type ChecklistItem } from '../../heater';
import { compile, spell, symbolOf } from './patterns';
import { tagGroup, type Term } from './terms';
import { STEP_PATTERNS } from './vocabulary/step-patterns';

type StepState = 'done' | 'notDone';
export type Steps = Partial<Record<ChecklistItem, StepState>>;

const RULES = CHECKLIST_ITEMS.map((item) => {
  const { subjects, done, notDone } = STEP_PATTERNS[item];
  return {
    item,
    subjects: subjects.split(' ').map(symbolOf),
    done: compile(done),
    notDone: compile(notDone),
  };
});

const NEGATIONS = tagGroup('NOT', 'NO', 'CANT');
const STEP_VERBS = tagGroup('SHUT', 'TURN', 'ATTACH', 'CHECK', 'LAY');
const TRAILS_STATEMENT = tagGroup('WAS', 'STILL', 'DOWN');
const ENDS_STATEMENT = tagGroup('STOP', 'COMMA', 'AND', 'BUT', 'SO', 'DONE');

/** "Drain valve check not done", "power off: no", "meant to check it but didn't". */
function isDeniedAfter(terms: Term[], end: number): boolean {
  let at = end;
  while (TRAILS_STATEMENT[terms[at]?.tag ?? 'STOP']) at++;
  const link = terms[at]?.tag;
  if (link === 'COMMA' || link === 'BUT' || link === 'AND' || link === 'QUESTION') at++;
  if (!NEGATIONS[terms[at]?.tag ?? 'STOP']) return false;
  const after = terms[at + 1]?.tag ?? 'STOP';
  return ENDS_STATEMENT[after] === true || after === 'DID';
}

/** A bare verb, or one such as "run" in a list of bare verbs, may be a plan and not a record. */
function readsAsOrder(terms: Term[], verb: number): boolean {
  const { form, tag, clause } = terms[verb]!;
  if (form === 'inflected' || tag === 'COVER' || tag === 'SUPPLY') return false;
  for (let at = verb - 1; terms[at]?.clause === clause; at--) {
    if (terms[at]!.tag === 'DID' || terms[at]!.tag === 'WAS') return false;
  }
  const opensItem = (at: number): boolean => ENDS_STATEMENT[terms[at - 1]?.tag ?? 'STOP'] === true;
  return (
    form === 'bare' ||
    terms.some(
      (term, at) =>
        term.form === 'bare' && term.mood === 'fact' && STEP_VERBS[term.tag] && opensItem(at),
    )
  );
}

function stateOf(terms: Term[], start: number, end: number): StepState | null {
  let unclear = false;
  let denied = false;
  for (let at = start; at < Math.min(end, terms.length); at++) {
    const { mood, negated } = terms[at]!;
    if (mood === 'past') return null;
    unclear ||= mood === 'unsure' || negated === 'loosely';
    denied ||= mood === 'to-do' || negated === 'directly';
  }
  if (isDeniedAfter(terms, end)) return 'notDone';
  if (unclear) return null;
  if (denied) return 'notDone';
  const verb = terms[start - 1]?.form === 'bare' ? start - 1 : start;
  return readsAsOrder(terms, verb) ? null : 'done';
}

/** The steps that a note says were, or were not, done. A note that says both settles nothing. */
export function readSteps(terms: Term[]): Steps {
  const spelled = spell(terms);
  const steps: Steps = {};
  for (const { item, subjects, done, notDone } of RULES) {
    if (!subjects.some((symbol) => spelled.includes(symbol))) continue;
    const said = { done: false, notDone: false };
    for (let match; (match = done.exec(spelled));) {
      const state = stateOf(terms, match.index, done.lastIndex);
      if (state) said[state] = true;
    }
    for (let match; (match = notDone.exec(spelled));) {
      const { mood, negated } = terms[match.index]!;
      if (mood === 'fact' && negated === 'no') said.notDone = true;
    }
    if (said.done !== said.notDone) steps[item] = said.done ? 'done' : 'notDone';
  }
  return steps;
}
