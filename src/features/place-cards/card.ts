import type { PlaceCard } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';

import { SharedPlace } from './components/SharedPlace';
import { placeCardsEn } from './locales/en';
import { placeCardsHi } from './locales/hi';
import { SendPlaceScreen } from './screens/SendPlaceScreen';

export const placeCard: CardKind<PlaceCard, typeof placeCardsEn> = {
  words: { en: placeCardsEn, hi: placeCardsHi },
  Bubble: SharedPlace,
  summarise: card => ({ text: card.name, icon: 'place' }),
  form: { icon: 'place', label: t => t('cards.place.start'), Screen: SendPlaceScreen },
};
