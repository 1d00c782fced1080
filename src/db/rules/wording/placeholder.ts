import { fold, isBlank } from '../../text';
import { setOf } from './entries';
import { PLACEHOLDERS } from './vocabulary/placeholders';

const PUNCTUATION = /[\s!-/:-@[-`{-~–—¿]/g;
const STAND_INS = new Set([...setOf(PLACEHOLDERS)].map((entry) => entry.replace(PUNCTUATION, '')));
// More words than the longest stand-in has.
const MANY_WORDS = /(?:[a-z]{2}\s+\S+\s+.*?){3}/i;

export function isPlaceholder(note: string): boolean {
  if (isBlank(note) || MANY_WORDS.test(note)) return false;
  const bare = fold(note).replace(PUNCTUATION, '');
  return bare === '' || STAND_INS.has(bare);
}
