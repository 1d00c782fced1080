import { fold } from '../../text';
import { setOf } from './entries';
import { HOSE_SLIPS, NOT_SLIPS, OFTEN_MISTYPED, SLIPS_IN_CONTEXT } from './vocabulary/slips';

// Line breaks are plain spacing, and so is a hyphen inside a word: "leak-free" is two words.
const WORD =
  /[a-z][a-z0-9']*|\d+(?:[.,:/]\d+)*[a-z]*|->|\B-|-\B|[.,;:!?()/&+>→—–•*]|[\u0370-\u1fff\u3040-\ud7af]+/g;

const NEARBY_KEYS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', 'aeiouae', 'ywu'];

function slipsOf(word: string): string[] {
  const slips: string[] = [];
  // A first letter is rarely the wrong one, and changing it tends to make another word.
  for (let at = 1; at < word.length; at++) {
    const [head, letter, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    slips.push(head + tail, head + letter + letter + tail);
    slips.push(head + tail.charAt(0) + letter + tail.slice(1));
    for (const row of NEARBY_KEYS) {
      const key = row.indexOf(letter);
      if (key >= 0)
        slips.push(head + row.charAt(key - 1) + tail, head + row.charAt(key + 1) + tail);
    }
  }
  return slips.filter((slip) => slip !== word);
}

/** Each mistyped word, with the word that was meant. */
export function listSlips(): [slip: string, meant: string][] {
  const realWords = setOf(NOT_SLIPS);
  return [
    ...[...setOf(OFTEN_MISTYPED)].flatMap((meant) =>
      slipsOf(meant).map((slip): [string, string] => [slip, meant]),
    ),
    ...[...setOf(HOSE_SLIPS)].map((slip): [string, string] => [slip, 'hose']),
  ].filter(([slip]) => !realWords.has(slip));
}

const CONTEXT_RULES = new Map(
  SLIPS_IN_CONTEXT.flatMap(({ meant, typed, after, before }) => {
    const rule = { meant, after: setOf(after), before: setOf(before) };
    return [...setOf(typed)].map((word) => [word, rule] as const);
  }),
);

export const CONTEXT_SLIPS = [...CONTEXT_RULES.keys()];

/** "Value" in "drain value leaking" is the valve; in "good value" it is not. */
export function meantInContext(words: string[], at: number): string | undefined {
  const rule = CONTEXT_RULES.get(words[at] ?? '');
  const previous = words[at - 1] === 'the' && rule?.meant === 'valve' ? at - 2 : at - 1;
  return rule?.after.has(words[previous] ?? '') || rule?.before.has(words[at + 1] ?? '')
    ? rule.meant
    : undefined;
}

export function splitWords(note: string): string[] {
  const folded = fold(note);
  const words: string[] = folded.match(WORD) ?? [];
  return folded.includes("'")
    ? words.map((word) => (word.includes("'") ? word.replace(/'s'?$|'/g, '') : word))
    : words;
}

/** A run of words, by position in `splitWords`; `to` is exclusive. */
export interface WordSpan {
  from: number;
  to: number;
}

/** Where a run of words stands in the note as it was typed. */
export function locate(note: string, { from, to }: WordSpan): { start: number; end: number } {
  const offsets: number[] = [];
  let folded = '';
  let offset = 0;
  for (const character of note) {
    folded += fold(character);
    while (offsets.length < folded.length) offsets.push(offset);
    offset += character.length;
  }
  const matches = [...folded.matchAll(WORD)];
  const last = matches[to - 1];
  const end = last ? last.index + last[0].replace(/'s?'?$/, '').length : 0;
  return { start: offsets[matches[from]?.index ?? 0] ?? 0, end: offsets[end] ?? note.length };
}
