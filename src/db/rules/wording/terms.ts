import { phrasesOf, setOf } from './entries';
import type { CLARITY_NOTE } from './vocabulary/clarity-note';
import { BARE_VERBS, GRAMMAR, TIMELESS_VERBS } from './vocabulary/grammar';
import type { VALVE_NOTE } from './vocabulary/valve-note';
import { CONTEXT_SLIPS, listSlips, meantInContext, splitWords, type WordSpan } from './words';

export type Tag = keyof typeof GRAMMAR | keyof typeof VALVE_NOTE | keyof typeof CLARITY_NOTE;

/** A word or phrase that the vocabulary knows, or OTHER. `markScopes` fills in its context. */
export interface Term extends WordSpan {
  tag: Tag;
  form: 'bare' | 'timeless' | 'inflected';
  clause: number;
  /** `loosely` means that unknown words stand between the negation and this term. */
  negated: 'no' | 'directly' | 'loosely';
  mood: 'fact' | 'to-do' | 'unsure' | 'past';
}

interface Node {
  tag?: Tag;
  next?: Map<string, Node>;
  form?: Term['form'];
  /** Set on a mistyped word. */
  meant?: string;
  slipInContext?: boolean;
}

export type Lexicon = Map<string, Node>;

export function buildLexicon(vocabulary: Partial<Record<Tag, string>>): Lexicon {
  const lexicon: Lexicon = new Map([[',', { tag: 'COMMA' }]]);
  const nodeFor = (words: string[]): Node =>
    words.reduce<Node>(
      (parent, word) => {
        const node = (parent.next ??= new Map()).get(word) ?? {};
        parent.next.set(word, node);
        return node;
      },
      { next: lexicon },
    );
  for (const [tag, list] of [...Object.entries(GRAMMAR), ...Object.entries(vocabulary)]) {
    for (const phrase of phrasesOf(list)) nodeFor(phrase).tag = tag as Tag;
  }
  for (const verb of setOf(BARE_VERBS)) nodeFor([verb]).form = 'bare';
  for (const verb of setOf(TIMELESS_VERBS)) nodeFor([verb]).form = 'timeless';
  for (const word of CONTEXT_SLIPS) nodeFor([word]).slipInContext = true;
  for (const [slip, meant] of listSlips()) if (!lexicon.has(slip)) lexicon.set(slip, { meant });
  return lexicon;
}

export interface Reading {
  /** With slips corrected. */
  words: string[];
  /** Positions of the words that were corrected. */
  slips: number[];
  terms: Term[];
}

// A year dates an earlier visit only when it stands alone: "2023: valve clogged".
const YEAR = /^(?:19|20)\d\d$/;

/** A note in another language reads as empty. */
export function readTerms(note: string, lexicon: Lexicon): Reading {
  const words = splitWords(note);
  const slips: number[] = [];
  const nodes = words.map((word, at) => {
    const node = lexicon.get(word);
    const meant = node && (node.slipInContext ? meantInContext(words, at) : node.meant);
    if (!meant) return node;
    words[at] = meant;
    slips.push(at);
    return lexicon.get(meant);
  });

  const terms: Term[] = [];
  let foreign = 0;
  let english = 0;
  for (let from = 0, to = 1; from < words.length; from = to++) {
    let node = nodes[from];
    let tag: Tag = node?.tag ?? 'OTHER';
    const form = node?.form ?? 'inflected';
    if (!node) {
      const first = words[from]!.charCodeAt(0);
      if (first > 0x36f) tag = 'FOREIGN';
      else if (first < 51 && YEAR.test(words[from]!) && words[from + 1] !== '-') tag = 'PAST';
    }
    for (let at = to; node?.next && at < words.length; at++) {
      node = node.next.get(words[at]!);
      if (node?.tag) {
        tag = node.tag;
        to = at + 1;
      }
    }
    if (tag === 'FILLER') {
      if (words[from]!.length > 2) english++;
      continue;
    }
    if (tag === 'FOREIGN') foreign++;
    terms.push({ tag, from, to, form, clause: 0, negated: 'no', mood: 'fact' });
  }
  return foreign > english ? { words: [], slips: [], terms: [] } : { words, slips, terms };
}

/** A table for asking whether a tag is one of a group. */
export function tagGroup(...tags: Tag[]): Partial<Record<Tag, true>> {
  return Object.fromEntries(tags.map((tag) => [tag, true]));
}
