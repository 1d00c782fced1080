import { keysOf } from '../../heater';
import type { Tag } from './lexicon';
import type { Term } from './terms';
import { GRAMMAR } from './vocabulary/grammar';
import { NEVER_FIRST, WITHIN_STATEMENT } from './vocabulary/step-patterns';
import { VALVE_NOTE } from './vocabulary/valve-note';

// Each tag is one character, so a pattern over tags is an ordinary regular expression.
const SYMBOLS: Partial<Record<string, string>> = Object.fromEntries(
  [...keysOf<Tag>(GRAMMAR), ...keysOf<Tag>(VALVE_NOTE)].map((tag, index) => [
    tag,
    String.fromCharCode(0xa1 + index),
  ]),
);

export function symbolOf(tag: string): string {
  const symbol = SYMBOLS[tag];
  if (!symbol) throw new Error(`A pattern names ${tag}, which is not in the vocabulary.`);
  return symbol;
}

export function spell(terms: Term[]): string {
  let spelled = '';
  for (let at = 0, count = terms.length; at < count; at++) spelled += SYMBOLS[terms[at]!.tag];
  return spelled + SYMBOLS.STOP;
}

/** One expression that matches wherever any of the patterns does. */
export function compile(patterns: string[]): RegExp {
  const source = `(?! [${NEVER_FIRST}] ) (?: ${patterns.join('|')} )`
    .replaceAll('~', WITHIN_STATEMENT)
    .replace(/[A-Z_]+/g, symbolOf);
  return new RegExp(source.replaceAll(' ', ''), 'g');
}
