import { paymentCard, reminderCard, splitCard } from '@features/bills';
import { placeCard } from '@features/place-cards';
import { planCard } from '@features/plans';
import { pollCard } from '@features/polls';
import { priceCard } from '@features/prices';
import { rideCard } from '@features/rides';
import { stickerCard } from '@features/stickers';
import type { CardKinds } from '@shared/cards/cardKind';

/** Menus list them in this order. */
export const CARD_KINDS = {
  ride: rideCard,
  price: priceCard,
  plan: planCard,
  poll: pollCard,
  split: splitCard,
  payment: paymentCard,
  reminder: reminderCard,
  place: placeCard,
  sticker: stickerCard,
} satisfies CardKinds;
