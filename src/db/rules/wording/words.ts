import { fold } from '../../text';

// Line breaks are plain spacing, and so is a hyphen inside a word: "leak-free" is two words.
// "No. 17" is one, being neither a denial nor the end of a sentence.
const WORD =
  /no\.\s*\d+|[a-z][a-z0-9]*|\d+(?:[.,:/]\d+)*[a-z]*|->|\B-|-\B|[.,;:!?()[\]/&+=>→—–•*☐☑✓✔✅]|[\u0370-\u1fff\u3040-\ud7af]+/g;

const APOSTROPHE = /'(?:s\b)?/g;

export function splitWords(note: string): string[] {
  const folded = fold(note);
  return (folded.includes("'") ? folded.replace(APOSTROPHE, '') : folded).match(WORD) ?? [];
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
  const spans = offsets.map((start, at) => ({ start, end: offsets[at + 1] ?? note.length }));
  for (const { index, 0: dropped } of [...folded.matchAll(APOSTROPHE)].reverse()) {
    spans.splice(index, dropped.length);
  }
  const matches = [...folded.replace(APOSTROPHE, '').matchAll(WORD)];
  const last = matches[to - 1]!;
  return {
    start: spans[matches[from]!.index]!.start,
    end: spans[last.index + last[0].length - 1]!.end,
  };
}
