import * as z from 'zod';

import { textSchema, timeSchema } from './common';
import { placeNameSchema, pointSchema } from './places';
import { VEHICLES } from './rides';
import { splitSchema } from './splits';

const figureSchema = z.int32().nonnegative();

/** It has no field for a pickup. Each reader compares rides from where they are. */
export const rideCardSchema = z.object({
  kind: z.literal('ride'),
  drop: pointSchema.extend({ name: placeNameSchema.min(1) }),
  vehicle: z.enum(VEHICLES),
  fare_min: figureSchema,
  fare_max: figureSchema,
  trip_min: figureSchema,
});

/** It has no address, so nobody can pass off a link of their own as a store's. */
const priceCardSchema = z.object({
  kind: z.literal('price'),
  title: textSchema.min(1).max(500),
  store: textSchema.min(1).max(100),
  price_inr: figureSchema,
  checked_at: timeSchema,
});

export const cardSchema = z.discriminatedUnion('kind', [
  rideCardSchema,
  priceCardSchema,
  splitSchema,
]);

export type RideCard = z.infer<typeof rideCardSchema>;
export type PriceCard = z.infer<typeof priceCardSchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardOf<Kind extends Card['kind']> = { [Each in Card as Each['kind']]: Each }[Kind];

interface CardRules<Ruled> {
  /** What a search finds it by. */
  titleOf(card: Ruled): string;
  /** False for a card that means something only in its own chat. */
  isForwardable: boolean;
}

export const CARD_RULES: { [Kind in Card['kind']]: CardRules<CardOf<Kind>> } = {
  ride: { titleOf: card => card.drop.name, isForwardable: true },
  price: { titleOf: card => card.title, isForwardable: true },
  split: { titleOf: card => card.title, isForwardable: false },
};

export function titleOfCard<Kind extends Card['kind']>(
  card: CardOf<Kind> & { kind: Kind },
): string {
  return CARD_RULES[card.kind].titleOf(card);
}

export function isCardKind(word: string): word is Card['kind'] {
  return Object.hasOwn(CARD_RULES, word);
}
