import { fold } from '../../text';

// Line breaks are plain spacing, and so is a hyphen inside a word: "leak-free" is two words.
// "No. 17" is one, being neither a denial nor the end of a sentence.
const WORD =
  /no\.\s*\d+|[a-z][a-z0-9']*|\d+(?:[.,:/]\d+)*[a-z]*|->|\B-|-\B|[.,;:!?()[\]/&+=>→—–•*☐☑✓✔✅]|[\u0370-\u1fff\u3040-\ud7af]+/g;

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
