import { deburr } from 'es-toolkit';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const NUKTAS_AND_JOINERS = /\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\u200c|\u200d/g;
const WORDS_BEFORE_MATCH = 4;

/** Follows the server's `search_words`, so that names and messages are found alike. */
function wordsOf(text: string): string[] {
  return (
    deburr(text.normalize('NFKD')).replace(NUKTAS_AND_JOINERS, '').toLowerCase().match(WORD) ?? []
  );
}

/** Whether every typed word starts a word of the text. */
export function matches(text: string, typed: string): boolean {
  const words = wordsOf(text);
  const starts = wordsOf(typed);

  return starts.length > 0 && starts.every(start => words.some(word => word.startsWith(start)));
}

/** Cuts the start off a long text, so that a few lines of it show what was searched for. */
export function fromFirstMatch(text: string, typed: string): string {
  const [wanted = ''] = wordsOf(typed);
  const pieces = text.split(/\s+/);
  const start = pieces.findIndex(piece => matches(piece, wanted)) - WORDS_BEFORE_MATCH;

  return start > 0 ? `…${pieces.slice(start).join(' ')}` : pieces.join(' ');
}
