import type { PriceCard } from '@tapri/contract';

import type { CardKind } from '@shared/cards/cardKind';
import { formatRupees } from '@shared/utils/money';

import { SharedPrice } from './components/SharedPrice';

export const priceCard: CardKind<PriceCard> = {
  words: { en: { sent: 'Sent a price' }, hi: { sent: 'दाम भेजा' } },
  Bubble: SharedPrice,
  summarise: card => ({ text: `${formatRupees(card.price_inr)} · ${card.title}`, icon: 'sell' }),
};
