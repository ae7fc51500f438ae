import type { Poll } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { OpenPollRows } from './components/OpenPollRows';
import { PollCard } from './components/PollCard';
import { pollsEn } from './locales/en';
import { pollsHi } from './locales/hi';
import { NewPollScreen } from './screens/NewPollScreen';

export const pollCard: CardKind<Poll, typeof pollsEn> = {
  words: { en: pollsEn, hi: pollsHi },
  Bubble: PollCard,
  ChatRows: OpenPollRows,
  summarise: card => ({ text: card.question, icon: 'poll' }),
  form: { icon: 'poll', label: t => t('cards.poll.start'), Screen: NewPollScreen },
};
