import { PARTS } from './parts';
import { tagGroup, type Tag, type Term } from './terms';
import type { WordSpan } from './words';

interface Fault extends WordSpan {
  kind: Tag;
  part: Tag | undefined;
  open: boolean;
  /** Told as something that happened, so a later "fine" is enough to close it. */
  narrated: boolean;
}

/** What one clause is about, and the tags in it. */
interface Clause {
  terms: Term[];
  tags: Partial<Record<Tag, true>>;
  part: Tag | undefined;
}

const FAULTS = tagGroup('LEAK', 'JAM', 'DAMAGE');
const VALVE_ACTIONS = tagGroup('SHUT', 'OPEN', 'TURN', 'WORK');

function splitClauses(terms: Term[]): Clause[] {
  const clauses: Clause[] = [];
  let clause: Clause | undefined;
  for (const term of terms) {
    if (clause?.terms[0]!.clause !== term.clause) {
      clauses.push((clause = { terms: [], tags: {}, part: undefined }));
    }
    clause.terms.push(term);
    clause.tags[term.tag] = true;
    if (PARTS[term.tag]) clause.part ??= term.tag;
  }
  return clauses;
}

function maybeSamePart(a: Tag | undefined, b: Tag | undefined): boolean {
  if (!a || !b || a === b) return true;
  const vague = (part: Tag): boolean => part === 'VALVE' || part === 'TAP' || part === 'DRAIN';
  return a !== 'HOSE' && b !== 'HOSE' && (vague(a) || vague(b));
}

/** "Valve won't close" is a fault; "couldn't turn the power off" is not. */
function refusesToWork({ terms, tags }: Clause, at: number, part: Tag | undefined): boolean {
  const { tag, negated } = terms[at]!;
  if (!VALVE_ACTIONS[tag] || negated !== 'directly' || !part || part === 'HOSE') return false;
  if (tags.POWER || tags.FIXTURE) return false;
  if (tags.WONT) return true;
  return tags.CANT ? tag === 'WORK' || (tag === 'TURN' && !tags.OFF) : tag === 'WORK';
}

/** The words of a fault that the note leaves unresolved, if there is one. */
export function findOpenProblem(allTerms: Term[], words: string[]): WordSpan | null {
  const faults: Fault[] = [];
  let lastPart: Tag | undefined;
  let checkingFor = false;

  for (const clause of splitClauses(allTerms)) {
    const { terms, tags, part } = clause;
    lastPart = part ?? lastPart;
    if (tags.STOP || tags.BUT || part) checkingFor = false;
    const close = (applies: (fault: Fault) => boolean): void => {
      for (const fault of faults) {
        if (maybeSamePart(fault.part, part) && applies(fault)) fault.open = false;
      }
    };
    let mended = false;

    terms.forEach((term, at) => {
      const { tag, mood } = term;
      const affirmed = term.negated === 'no';
      if (tag === 'CHECK_FOR') checkingFor ||= tags.CHECK === true || term.to - term.from > 1;

      if (FAULTS[tag] || refusesToWork(clause, at, lastPart)) {
        if (FAULTS[tag] && !affirmed)
          return close(({ kind, narrated }) => kind === tag || narrated);
        if (checkingFor || mood === 'unsure' || (tags.FIXTURE && !part)) return;
        if (tag === 'DAMAGE' && !part && !tags.PIECE && (terms.length > 3 || !lastPart)) return;
        const next = terms[at + 1];
        if (next?.tag === 'NO' && at + 2 === terms.length) return;
        const current = tags.STILL === true || mood === 'fact' || (mood === 'to-do' && !!tags.MEND);
        faults.push({
          from: FAULTS[tag]
            ? term.from
            : (terms.find((t) => t.tag === 'WONT' || t.tag === 'CANT' || t.tag === 'NOT') ?? term)
                .from,
          to: term.to,
          kind: tag,
          part,
          open: current && (tags.STILL === true || (!mended && !tags.BRIEFLY)),
          narrated: !!(tags.WAS || tags.REPORTED) || words[term.from]!.endsWith('ed'),
        });
      } else if (tag === 'MEND' || tag === 'ATTEMPT') {
        if (!affirmed && tag === 'MEND') {
          const last = faults.at(-1);
          if (last && !tags.FIXTURE) last.open = true;
        } else if (
          affirmed &&
          mood !== 'to-do' &&
          mood !== 'unsure' &&
          (term.form !== 'bare' || tags.DID)
        ) {
          mended = true;
          if (!tags.FIXTURE) close(() => true);
        }
      } else if (tag === 'PERSISTS') {
        const last = faults.at(-1);
        if (last) last.open = true;
      } else if (affirmed && mood === 'fact') {
        if (tag === 'DRY') close(({ kind, narrated }) => kind === 'LEAK' || narrated);
        if (tag === 'FINE')
          close(({ kind, narrated }) => tags.NOW === true || (narrated && kind !== 'LEAK'));
      }
    });
  }
  return faults.find(({ open }) => open) ?? null;
}
