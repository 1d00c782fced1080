import { lookUp, type Entry, type Lexicon, type Tag, type VerbForm } from './lexicon';
import { splitWords, type WordSpan } from './words';

/** A word or phrase that the vocabulary knows, or OTHER. `markScopes` fills in its context. */
export interface Term extends WordSpan {
  tag: Tag;
  form: VerbForm;
  clause: number;
  /** `loosely` means that unknown words stand between the negation and this term. */
  negated: 'no' | 'directly' | 'loosely';
  mood: 'fact' | 'to-do' | 'unsure' | 'past';
}

export interface Reading {
  words: string[];
  /** One for each word that the lexicon knows. */
  entries: (Entry | undefined)[];
  terms: Term[];
}

// A year dates an earlier visit only when it stands alone: "2023: valve clogged".
const YEAR = /^(?:19|20)\d\d$/;
const DIGIT_THREE = 0x33;
const LAST_LATIN = 0x36f;

/** A note in another language reads as empty. */
export function readTerms(note: string, lexicon: Lexicon): Reading {
  const words = splitWords(note);
  const entries = lookUp(words, lexicon);
  const terms: Term[] = [];
  let lastTag: Tag = 'STOP';
  let foreign = 0;
  let english = 0;
  for (let from = 0, to = 1, count = words.length; from < count; from = to++) {
    let entry = entries[from];
    let tag: Tag = 'OTHER';
    let form: VerbForm = 'inflected';
    if (entry) {
      tag = entry.tag ?? tag;
      form = entry.form;
      for (let at = to; (entry = entry.next?.get(entries[at])); at++) {
        if (!entry.tag) continue;
        tag = entry.tag;
        to = at + 1;
      }
      if (tag === 'FILLER') {
        if (words[from]!.length > 2) english++;
        continue;
      }
      if (tag === lastTag && (tag === 'COMMA' || tag === 'QUESTION')) continue;
    } else {
      const first = words[from]!.charCodeAt(0);
      if (first > LAST_LATIN) tag = 'FOREIGN';
      else if (first < DIGIT_THREE && YEAR.test(words[from]!) && words[from + 1] !== '-') {
        tag = 'PAST';
      }
    }
    if ((lastTag = tag) === 'FOREIGN') foreign++;
    terms.push({ tag, from, to, form, clause: 0, negated: 'no', mood: 'fact' });
  }
  return foreign > english ? { words: [], entries: [], terms: [] } : { words, entries, terms };
}

/** A table for asking whether a tag is one of a group. */
export function tagGroup(...tags: Tag[]): Partial<Record<Tag, true>> {
  return Object.fromEntries(tags.map((tag) => [tag, true]));
}
