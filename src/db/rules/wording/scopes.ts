import { tagGroup, type Tag, type Term } from './terms';

type Role = 'sentence' | 'contrast' | 'list' | 'clause' | 'negation' | 'mood';

const ROLES: Partial<Record<Tag, Role>> = {
  STOP: 'sentence',
  QUESTION: 'sentence',
  BUT: 'contrast',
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
  DID: 'mood',
};

/** What a negation is about: it reaches this far and no further, unless a list goes on. */
const ENDS_NEGATION = tagGroup(
  ...(['SHUT', 'OFF', 'ON', 'OPEN', 'UNPLUG', 'ATTACH', 'ROUTE', 'CHECK', 'PROTECT'] as const),
  ...(['DOWN', 'USE', 'DONE', 'LEAK', 'JAM', 'DAMAGE', 'WORK', 'MEND', 'FINE', 'DRY'] as const),
  ...(['CLEAR', 'CLOUDY', 'GRITTY', 'GRIT', 'TINGE', 'CHANGED', 'LOW_SETTING'] as const),
);
const LISTED = tagGroup('LEAK', 'JAM', 'DAMAGE', 'CLOUDY', 'GRITTY', 'GRIT', 'TINGE');

/** In "no rust, grit or flakes" the negation runs over the commas, as far as the "or". */
function continuesList(terms: Term[], at: number): boolean {
  for (let ahead = at + 1; ahead < Math.min(at + 8, terms.length); ahead++) {
    const { tag } = terms[ahead]!;
    if (tag === 'OR') return true;
    if (!LISTED[tag] && tag !== 'COMMA' && tag !== 'OTHER') return false;
  }
  return false;
}

function markBack(terms: Term[], from: number, to: number, mood: Term['mood']): void {
  for (let at = from; at < to; at++) terms[at]!.mood = mood;
}

/** Gives each term its clause, and says whether it is negated and whether it states a fact. */
export function markScopes(terms: Term[]): void {
  let clause = 0;
  let clauseStart = 0;
  let negated: Term['negated'] = 'no';
  let lastNegated: Term['negated'] = 'no';
  let mood: Term['mood'] = 'fact';
  let lastsTheSentence = false;

  for (let at = 0; at < terms.length; at++) {
    const term = terms[at]!;
    const { tag } = term;
    const role = ROLES[tag];

    if (role === undefined) {
      if (tag === 'OR') negated = lastNegated;
      term.negated = negated;
      term.mood = mood;
      term.clause = clause;
      if (negated === 'no') continue;
      if (ENDS_NEGATION[tag])
        negated = LISTED[tag] && LISTED[terms[at + 1]?.tag ?? tag] ? negated : 'no';
      else if (tag === 'OTHER') negated = 'loosely';
      continue;
    }

    if (role === 'negation') {
      negated = lastNegated = 'directly';
    } else if (role === 'mood') {
      const opensClause = at - clauseStart < 2;
      if (tag === 'NOW' || tag === 'DID') {
        if (mood === 'past' && tag === 'NOW') mood = 'fact';
      } else if (tag === 'PAST') {
        markBack(terms, clauseStart, at, (mood = 'past'));
        lastsTheSentence = opensClause && terms[at - 1]?.tag !== 'OTHER';
      } else if (tag === 'IF' || tag === 'UNSURE') {
        if (term.to - term.from > 1 && mood === 'to-do') markBack(terms, clauseStart, at, 'unsure');
        mood = 'unsure';
        lastsTheSentence = opensClause;
      } else if (mood === 'fact') {
        mood = 'to-do';
        if (tag === 'STILL_TO_DO') markBack(terms, clauseStart, at, mood);
        lastsTheSentence = tag === 'TO_DO_LIST';
      }
    } else {
      if (tag === 'QUESTION') markBack(terms, clauseStart, at, 'unsure');
      const next = terms[at + 1];
      const staysNegated: boolean =
        tag === 'COMMA' && lastNegated !== 'no' && continuesList(terms, at);
      negated = lastNegated = staysNegated ? 'loosely' : 'no';
      const carriesOn =
        role === 'list' &&
        (mood === 'to-do'
          ? next !== undefined && (next.form !== 'inflected' || ROLES[next.tag] === 'list')
          : tag === 'AND');
      if (role === 'sentence' || role === 'contrast' || !(lastsTheSentence || carriesOn)) {
        mood = 'fact';
        lastsTheSentence = false;
      }
      clause++;
      clauseStart = at + 1;
    }
    term.clause = clause;
    term.mood = mood;
  }
}
