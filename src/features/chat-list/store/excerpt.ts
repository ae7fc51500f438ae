import { matcherFor } from '@tapri/contract';

const WORDS_BEFORE_MATCH = 4;

/** Cuts the start off a long text, so that a few lines of it show what was searched for. */
export function fromFirstMatch(text: string, typed: string): string {
  const [wanted = ''] = typed.trim().split(/\s+/);
  const pieces = text.split(/\s+/);
  const start = pieces.findIndex(matcherFor(wanted)) - WORDS_BEFORE_MATCH;

  return start > 0 ? `…${pieces.slice(start).join(' ')}` : pieces.join(' ');
}
