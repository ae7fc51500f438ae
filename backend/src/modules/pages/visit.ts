import { LANGUAGES, languageSchema, type Language } from '@tapri/contract';
import type { Request, Response } from 'express';

import type { OperatorSettings } from '../../config/settings';
import type { Html } from './html';
import { wordsEn } from './words/en';
import { wordsHi } from './words/hi';

const WORDS = { en: wordsEn, hi: wordsHi };

/** What a page needs to know in order to be drawn. */
export interface Visit {
  language: Language;
  words: typeof wordsEn;
  operator: OperatorSettings;
}

/** `?lang=` chooses the language, and failing that the browser does. */
export function visitOf(request: Request, operator: OperatorSettings): Visit {
  const wanted = request.query.lang ?? request.acceptsLanguages(...LANGUAGES);
  const language = languageSchema.catch('en').parse(wanted);

  return { language, words: WORDS[language], operator };
}

export function sendPage(response: Response, { markup }: Html): void {
  response.vary('Accept-Language').send(markup);
}
