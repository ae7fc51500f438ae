import type { Split } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { SplitCard } from './components/SplitCard';
import { billsEn } from './locales/en';
import { billsHi } from './locales/hi';
import { NewSplitScreen } from './screens/NewSplitScreen';
import { formatTotal } from './store/splits';

export const splitCard: CardKind<Split, typeof billsEn> = {
  words: { en: billsEn, hi: billsHi },
  Bubble: SplitCard,
  summarise: (card, t) => ({
    text: t('cards.split.summary', { title: card.title, amount: formatTotal(card) }),
    icon: 'currency-rupee',
  }),
  form: {
    icon: 'currency-rupee',
    label: t => t('cards.split.start'),
    labelOn: (source, t) => (source.kind === 'ride' ? t('cards.split.startFromRide') : undefined),
    Screen: NewSplitScreen,
  },
};
