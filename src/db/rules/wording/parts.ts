import type { Tag } from './lexicon';
import { tagGroup, type Reading, type Term } from './terms';

export const PARTS = tagGroup('HOSE', 'VALVE', 'DRAIN_VALVE', 'SUPPLY', 'RELIEF', 'TAP', 'DRAIN');
const REFERRED_TO = { ...PARTS, ...tagGroup('POWER', 'FIXTURE', 'HEATER') };
const NOUNS = { ...REFERRED_TO, ...tagGroup('WATER', 'COVER') };

/** For a first tag, the tags that may follow it within one name: "cold water inlet valve". */
const ONE_NAME: Partial<Record<Tag, Partial<Record<Tag, true>>>> = {
  SUPPLY: tagGroup('SUPPLY', 'VALVE', 'WATER', 'TAP'),
  WATER: tagGroup('SUPPLY', 'VALVE'),
  POWER: tagGroup('POWER', 'VALVE'),
  RELIEF: tagGroup('RELIEF', 'VALVE'),
  DRAIN_VALVE: tagGroup('DRAIN_VALVE', 'VALVE'),
  COVER: tagGroup('COVER'),
};

const STARTS_NOUN = new Set(['the', 'a', 'main', 'new', 'old']);
const ACTS_ON_NOUN = tagGroup('SHUT', 'OPEN', 'TURN', 'CHECK', 'MEND');
const SAID_OF_NOUN = tagGroup('SHUT', 'JAM', 'DAMAGE', 'LEAK', 'VALVE', 'WONT', 'PIECE', 'OPEN');

/** "The shut off is stuck" and "the drain off" name parts, though they are spelled like actions. */
function isPartSpelledAsAction({ words, terms }: Reading, at: number): boolean {
  const term = terms[at]!;
  const first = words[term.from];
  if (words[term.from + 1] !== 'off' || (first !== 'shut' && first !== 'drain')) return false;
  if (STARTS_NOUN.has(words[term.from - 1] ?? '')) return true;
  const owner = terms[at - 1];
  const ofOwner = owner?.tag === 'SUPPLY' || owner?.tag === 'POWER';
  // "Closed the cold water shut-off" already has its verb.
  if (ofOwner && words[owner.from - 1] === 'the' && ACTS_ON_NOUN[terms[at - 2]?.tag ?? 'STOP']) {
    return true;
  }
  const following = terms.slice(at + 1, at + 5).filter(({ from }) => from > term.from + 1);
  const next = following.find(({ tag }) => tag !== 'WAS');
  if (!next) return false;
  if (next.tag === 'ON' || next.tag === 'AROUND')
    return following.some(({ tag }) => SAID_OF_NOUN[tag]);
  const isObject = words[next.from - 1] === 'the' || owner?.tag === 'POWER';
  return (
    !isObject &&
    (SAID_OF_NOUN[next.tag] === true || (first === 'drain' && next.tag === 'CHECK')) &&
    !(next.tag === 'OPEN' && words[next.from] === 'opened')
  );
}

/** Joins the words of each part's name into one term, and replaces "it" by the part it means. */
export function resolveParts(reading: Reading): Term[] {
  const resolved: Term[] = [];
  let previous: Term | undefined;
  let lastPart: Tag = 'OTHER';
  const { terms } = reading;
  for (let at = 0, count = terms.length; at < count; at++) {
    const term = terms[at]!;
    if (previous && term.from < previous.to) continue;
    if ((term.tag === 'SHUT' || term.tag === 'DRAIN') && isPartSpelledAsAction(reading, at)) {
      term.tag = term.tag === 'SHUT' ? 'SUPPLY' : 'DRAIN_VALVE';
      term.to = term.from + 2;
    }
    const { tag } = term;
    if (tag === 'IT') term.tag = lastPart;
    else if (tag !== 'OTHER' && NOUNS[tag]) {
      if (previous?.to === term.from && ONE_NAME[previous.tag]?.[tag]) {
        if (previous.tag === 'WATER') previous.tag = lastPart = 'SUPPLY';
        previous.to = term.to;
        continue;
      }
      // Where a hose goes is not what the note is about.
      if (REFERRED_TO[tag] && previous?.tag !== 'TO' && previous?.tag !== 'IN') lastPart = tag;
    }
    resolved.push((previous = term));
  }
  return resolved;
}
