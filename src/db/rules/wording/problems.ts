import type { Tag } from './lexicon';
import { PARTS } from './parts';
import { tagGroup, type Term } from './terms';
import type { WordSpan } from './words';

interface Fault extends WordSpan {
  kind: Tag;
  part: Tag | undefined;
  open: boolean;
  /** Told as something that happened, so a later "fine" is enough to close it. */
  narrated: boolean;
}

interface Clause {
  terms: Term[];
  tags: Partial<Record<Tag, true>>;
  /** The first part that the clause names, and the latest that the note has named. */
  part: Tag | undefined;
  lastPart: Tag | undefined;
}

const FAULTS = tagGroup('LEAK', 'JAM', 'DAMAGE');
const VALVE_ACTIONS = tagGroup('SHUT', 'OPEN', 'TURN', 'WORK');
const REFUSALS = tagGroup('WONT', 'CANT', 'NOT');
const VAGUE_PARTS = tagGroup('VALVE', 'TAP', 'DRAIN');
const EVENTS = {
  ...FAULTS,
  ...PARTS,
  ...tagGroup('STOP', 'BUT', 'CHECK_FOR', 'MEND', 'ATTEMPT', 'PERSISTS', 'DRY', 'FINE'),
};

function clauseAround(allTerms: Term[], at: number, earlierPart: Tag | undefined): Clause {
  const { clause: number } = allTerms[at]!;
  const terms: Term[] = [];
  const tags: Clause['tags'] = {};
  let part: Tag | undefined;
  while (allTerms[at - 1]?.clause === number) at--;
  for (; allTerms[at]?.clause === number; at++) {
    const term = allTerms[at]!;
    terms.push(term);
    tags[term.tag] = true;
    if (PARTS[term.tag]) part ??= term.tag;
  }
  return { terms, tags, part, lastPart: part ?? earlierPart };
}

function maybeSamePart(a: Tag | undefined, b: Tag | undefined): boolean {
  if (!a || !b || a === b) return true;
  return a !== 'HOSE' && b !== 'HOSE' && Boolean(VAGUE_PARTS[a] || VAGUE_PARTS[b]);
}

/** "Valve won't close" is a fault; "couldn't turn the power off" is not. */
function refusesToWork({ tags, lastPart }: Clause, { tag }: Term): boolean {
  if (!lastPart || lastPart === 'HOSE' || tags.POWER || tags.FIXTURE) return false;
  return Boolean(tags.WONT || tag === 'WORK' || (tags.CANT && tag === 'TURN' && !tags.OFF));
}

function isAboutTheHeater({ terms, tags, part, lastPart }: Clause, { tag }: Term): boolean {
  if (part) return true;
  if (tags.FIXTURE) return false;
  // Words such as "stuck" and "split" have many uses, so they need a part close at hand.
  return tag !== 'DAMAGE' || Boolean(tags.PIECE || tags.STILL || (lastPart && terms.length <= 3));
}

/** `mended` says that the clause told of a repair before it came to the fault: "fixed the leak". */
function faultAt(clause: Clause, term: Term, words: string[], mended: boolean): Fault | null {
  const { terms, tags, part } = clause;
  const { tag, mood } = term;
  const answeredNo = terms.at(-2) === term && terms.at(-1)!.tag === 'NO';
  // "Thought I had cured the drip" is kept, closed, in case the note goes on to say that it is back.
  if ((mood === 'unsure' && !mended) || answeredNo || !isAboutTheHeater(clause, term)) return null;
  const current = mood === 'fact' || (mood === 'to-do' && tags.MEND === true);
  const opening = FAULTS[tag] ? term : terms.find((other) => REFUSALS[other.tag]);
  return {
    from: (opening ?? term).from,
    to: term.to,
    kind: tag,
    part,
    open: tags.STILL === true || (current && !mended && !tags.BRIEFLY),
    narrated: Boolean(tags.WAS || tags.REPORTED) || words[term.from]!.endsWith('ed'),
  };
}

function isRepairMade({ tags }: Clause, { negated, mood, form }: Term): boolean {
  if (negated !== 'no' || mood === 'to-do' || mood === 'unsure') return false;
  return form !== 'bare' || tags.DID === true;
}

/** Whether a term such as "dry" or "no leaks" puts an earlier fault to rest. */
function settles({ tags }: Clause, { tag, negated, mood }: Term, fault: Fault): boolean {
  if (FAULTS[tag]) return fault.kind === tag || fault.narrated;
  if (negated !== 'no' || mood !== 'fact') return false;
  if (tag === 'DRY') return fault.kind === 'LEAK' || fault.narrated;
  return tags.NOW === true || (fault.narrated && fault.kind !== 'LEAK');
}

/** Applies a later term of the note to the faults before it. Returns true for a repair. */
function followUp(faults: Fault[], clause: Clause, term: Term): boolean {
  const { tags, part } = clause;
  const { tag } = term;
  if (tag === 'PERSISTS' || (tag === 'MEND' && term.negated !== 'no' && !tags.FIXTURE)) {
    const last = faults.at(-1);
    if (last) last.open = true;
    return false;
  }
  const repair = tag === 'MEND' || tag === 'ATTEMPT';
  if (repair && !isRepairMade(clause, term)) return false;
  for (const fault of faults) {
    if (!fault.open || !maybeSamePart(fault.part, part)) continue;
    if (repair ? !tags.FIXTURE : settles(clause, term, fault)) fault.open = false;
  }
  return repair;
}

/** The words of a fault that the note leaves unresolved, if there is one. */
export function findOpenProblem(terms: Term[], words: string[]): WordSpan | null {
  const faults: Fault[] = [];
  let clause: Clause | undefined;
  let lastPart: Tag | undefined;
  let mendedIn = -1;
  // In "checked for leaks, drips and cracks" none of the three is a finding.
  let checkingIn = -1;

  for (let at = 0, count = terms.length; at < count; at++) {
    const term = terms[at]!;
    const { tag, negated } = term;
    if (tag === 'OTHER' || !(EVENTS[tag] || (negated === 'directly' && VALVE_ACTIONS[tag])))
      continue;
    if (tag === 'STOP' || tag === 'BUT' || PARTS[tag]) {
      if (term.clause > checkingIn) checkingIn = -1;
      if (PARTS[tag]) lastPart = tag;
      continue;
    }
    if (clause?.terms[0]!.clause !== term.clause) clause = clauseAround(terms, at, lastPart);

    if (tag === 'CHECK_FOR') {
      if (clause.tags.CHECK || term.to - term.from > 1) checkingIn = term.clause;
    } else if (FAULTS[tag] ? negated === 'no' : VALVE_ACTIONS[tag]) {
      const lookedFor = checkingIn === term.clause || (checkingIn >= 0 && !clause.part);
      if (lookedFor || !(FAULTS[tag] || refusesToWork(clause, term))) continue;
      const fault = faultAt(clause, term, words, mendedIn === term.clause);
      if (fault) faults.push(fault);
    } else if (followUp(faults, clause, term)) mendedIn = term.clause;
  }
  return faults.find(({ open }) => open) ?? null;
}
