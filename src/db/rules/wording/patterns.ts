import { keysOf } from '../../heater';
import type { Tag, Term } from './terms';
import { GRAMMAR } from './vocabulary/grammar';
import { WITHIN_STATEMENT } from './vocabulary/step-patterns';
import { VALVE_NOTE } from './vocabulary/valve-note';

// Each tag is one character, so a pattern over tags is an ordinary regular expression.
const SYMBOLS: Partial<Record<string, string>> = Object.fromEntries(
  [...keysOf<Tag>(GRAMMAR), ...keysOf<Tag>(VALVE_NOTE)].map((tag, index) => [
    tag,
    String.fromCharCode(0xa1 + index),
  ]),
);

export function spell(terms: Term[]): string {
  let spelled = '';
  for (const { tag } of terms) spelled += SYMBOLS[tag];
  return spelled + SYMBOLS.STOP;
}

/** One expression that matches wherever any of the patterns does. */
export function compile(patterns: string[], flags = ''): RegExp {
  const source = patterns
    .join('|')
    .replaceAll('~', WITHIN_STATEMENT)
    .replace(/[A-Z_]+/g, (tag) => {
      const symbol = SYMBOLS[tag];
      if (!symbol) throw new Error(`A pattern names ${tag}, which is not in the vocabulary.`);
      return symbol;
    });
  return new RegExp(source.replaceAll(' ', ''), flags);
}
