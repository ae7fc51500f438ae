import type { Language, Tradition, Verse } from '@tapri/contract';

import { buddhist } from './buddhist';
import { christian } from './christian';
import { hindu } from './hindu';
import { jain } from './jain';
import { muslim } from './muslim';
import { sikh } from './sikh';

const PASSAGES = { buddhist, christian, hindu, jain, muslim, sikh };

/** Free renderings of well-known passages, written by a language model. */
export function bundledVerses(tradition: Tradition, language: Language): Verse[] {
  return PASSAGES[tradition].map(({ reference, text }) => ({
    tradition,
    reference: reference[language],
    text: text[language],
  }));
}
