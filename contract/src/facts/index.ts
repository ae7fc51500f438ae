import type { Language } from '../languages';
import { factGroupsEn, factsEn } from './en';
import { factGroupsHi, factsHi } from './hi';

// What we tell people about their data. The app's screens and the public pages both read it here.

export type FactName = keyof typeof factsEn;

export interface FactGroup {
  heading: keyof typeof factGroupsEn;
  facts: FactName[];
}

export const FACTS: Record<Language, typeof factsEn> = { en: factsEn, hi: factsHi };
export const FACT_HEADINGS: Record<Language, typeof factGroupsEn> = {
  en: factGroupsEn,
  hi: factGroupsHi,
};

export const WHAT_IS_STORED: FactGroup[] = [
  {
    heading: 'onServer',
    facts: ['account', 'messages', 'posts', 'health', 'fares', 'reports', 'signIns'],
  },
  { heading: 'onPhone', facts: ['phoneCopy'] },
  { heading: 'never', facts: ['callMedia', 'contacts', 'location'] },
];

export const WHAT_IS_EXPORTED: FactGroup[] = [
  {
    heading: 'inside',
    facts: ['exportedAccount', 'exportedWords', 'exportedFiles', 'exportedHealth'],
  },
];

export const WHAT_DELETION_DOES: FactGroup[] = [
  { heading: 'goes', facts: ['goesAtOnce', 'goesSoon'] },
  { heading: 'stays', facts: ['messagesStay', 'reportsStay'] },
];
