import type { Tag } from './lexicon';
import { tagGroup, type Term } from './terms';

type Role = 'sentence' | 'list' | 'clause' | 'negation' | 'mood';

const ROLES: Partial<Record<Tag, Role>> = {
  STOP: 'sentence',
  QUESTION: 'sentence',
  BUT: 'sentence',
  COMMA: 'list',
  AND: 'list',
  THEN: 'list',
  SO: 'clause',
  NO: 'negation',
  NOT: 'negation',
  CANT: 'negation',
  WONT: 'negation',
  TO_DO: 'mood',
  TO_DO_LIST: 'mood',
  STILL_TO_DO: 'mood',
  IF: 'mood',
  UNSURE: 'mood',
  PAST: 'mood',
  NOW: 'mood',
};

/** What a negation is about: it reaches this far and no further, unless a list goes on. */
const ENDS_NEGATION = tagGroup(
  ...(['SHUT', 'OFF', 'ON', 'OPEN', 'UNPLUG', 'ATTACH', 'ROUTE', 'CHECK', 'PROTECT'] as const),
  ...(['DOWN', 'USE', 'DONE', 'LEAK', 'JAM', 'DAMAGE', 'WORK', 'MEND', 'FINE', 'DRY'] as const),
  ...(['CLEAR', 'CLOUDY', 'GRITTY', 'GRIT', 'TINGE', 'CHANGED', 'LOW_SETTING'] as const),
);
const LISTED = tagGroup('LEAK', 'JAM', 'DAMAGE', 'CLOUDY', 'GRITTY', 'GRIT', 'TINGE');
const SOLIDS = tagGroup('GRIT', 'TINGE');
const LONGEST_LIST = 8;

/** What holds at a point in the note. */
interface Scope extends Pick<Term, 'clause' | 'negated' | 'mood'> {
  clauseStart: number;
  /** The clause's latest negation, which an "or" takes up again. */
  lastNegated: Term['negated'];
  /** The mood was set by the sentence's opening words, so a comma does not end it. */
  lastsTheSentence: boolean;
}

/** In "no rust, grit or flakes" the negation runs over the commas, as far as the "or". */
function listsUpToOr(terms: Term[], at: number): boolean {
  for (let ahead = at + 1; ahead < Math.min(at + LONGEST_LIST, terms.length); ahead++) {
    const { tag } = terms[ahead]!;
    if (tag === 'OR') return true;
    if (!LISTED[tag] && tag !== 'COMMA' && tag !== 'OTHER') return false;
  }
  return false;
}

/** Whether what follows the comma or "and" at `at` may still be under the negation before it. */
function sharesNegation(terms: Term[], at: number, scope: Scope): boolean {
  if (terms[at]!.tag !== 'AND') return terms[at]!.tag === 'COMMA' && listsUpToOr(terms, at);
  const next = terms[at + 1]!;
  // "Free of scale and debris"; "couldn't get to it and shut it off".
  if (SOLIDS[next.tag]) return SOLIDS[terms[at - 1]!.tag] === true;
  return scope.negated !== 'no' && next.form !== 'inflected';
}

function markClauseSoFar(terms: Term[], at: number, scope: Scope, mood: Term['mood']): void {
  for (let before = scope.clauseStart; before < at; before++) terms[before]!.mood = mood;
}

function changeMood(terms: Term[], at: number, scope: Scope): void {
  const { tag, from, to } = terms[at]!;
  const opensClause = at - scope.clauseStart < 2;
  if (tag === 'NOW') {
    if (scope.mood !== 'past') return;
    // In "clear last year, sandy now", the word that is about today comes first.
    const datedHere = terms.slice(scope.clauseStart, at).some((term) => term.tag === 'PAST');
    scope.mood = 'fact';
    if (!datedHere) markClauseSoFar(terms, at, scope, 'fact');
  } else if (tag === 'PAST') {
    markClauseSoFar(terms, at, scope, (scope.mood = 'past'));
    scope.lastsTheSentence = opensClause && terms[at - 1]?.tag !== 'OTHER';
  } else if (tag === 'IF' || tag === 'UNSURE') {
    // "Will shut the gas next time" is a resolve, not a step left over from this flush.
    if (to - from > 1 && scope.mood === 'to-do') markClauseSoFar(terms, at, scope, 'unsure');
    scope.mood = 'unsure';
    scope.lastsTheSentence = opensClause;
  } else if (scope.mood === 'fact') {
    scope.mood = 'to-do';
    if (tag === 'STILL_TO_DO') markClauseSoFar(terms, at, scope, 'to-do');
    scope.lastsTheSentence = tag === 'TO_DO_LIST';
  }
}

function endClause(terms: Term[], at: number, scope: Scope, role: Role): void {
  const { tag } = terms[at]!;
  const next = terms[at + 1];
  if (tag === 'QUESTION') markClauseSoFar(terms, at, scope, 'unsure');

  const staysNegated = scope.lastNegated !== 'no' && next && sharesNegation(terms, at, scope);
  scope.negated = scope.lastNegated = staysNegated ? 'loosely' : 'no';

  if (scope.mood !== 'fact') {
    const listGoesOn =
      scope.mood === 'to-do'
        ? role === 'list' && next && (next.form !== 'inflected' || ROLES[next.tag] === 'list')
        : tag === 'AND';
    if (role === 'sentence' || !(scope.lastsTheSentence || listGoesOn)) scope.mood = 'fact';
  }
  if (scope.mood === 'fact') scope.lastsTheSentence = false;
  scope.clause++;
  scope.clauseStart = at + 1;
}

/** Gives each term its clause, and says whether it is negated and whether it states a fact. */
export function markScopes(terms: Term[]): void {
  const scope: Scope = {
    clause: 0,
    clauseStart: 0,
    negated: 'no',
    lastNegated: 'no',
    mood: 'fact',
    lastsTheSentence: false,
  };
  for (let at = 0, count = terms.length; at < count; at++) {
    const term = terms[at]!;
    const { tag } = term;
    const role = tag === 'OTHER' ? undefined : ROLES[tag];
    if (role === undefined) {
      if (tag === 'OR') scope.negated = scope.lastNegated;
      if (scope.negated !== 'no') {
        term.negated = scope.negated;
        const listGoesOn = LISTED[tag] && LISTED[terms[at + 1]?.tag ?? tag];
        if (ENDS_NEGATION[tag] && !listGoesOn) scope.negated = 'no';
        else if (tag === 'OTHER') scope.negated = 'loosely';
      }
    } else if (role === 'negation') scope.negated = scope.lastNegated = 'directly';
    else if (role === 'mood') changeMood(terms, at, scope);
    else endClause(terms, at, scope, role);
    term.clause = scope.clause;
    term.mood = scope.mood;
  }
}
