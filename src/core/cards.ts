import { splitCard } from '@features/bills';
import { priceCard } from '@features/prices';
import { rideCard } from '@features/rides';
import type { CardKinds } from '@shared/cards/cardKind';

export const CARD_KINDS = {
  ride: rideCard,
  price: priceCard,
  split: splitCard,
} satisfies CardKinds;
