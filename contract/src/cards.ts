import * as z from 'zod';

import { textSchema, timeSchema } from './common';
import type { ErrorCode } from './errors';
import { placeNameSchema, pointSchema } from './places';
import { isPlanOver, placeCardSchema, PLAN_ANSWERS, planSchema } from './plans';
import { pollSchema } from './polls';
import { VEHICLES } from './rides';
import { PAISE_PER_RUPEE, paymentReminderSchema, paymentSchema, splitSchema } from './splits';
import { stickerSchema } from './stickers';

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
  paymentSchema,
  paymentReminderSchema,
  pollSchema,
  planSchema,
  placeCardSchema,
  stickerSchema,
]);

export type RideCard = z.infer<typeof rideCardSchema>;
export type PriceCard = z.infer<typeof priceCardSchema>;
export type Card = z.infer<typeof cardSchema>;
export type CardOf<Kind extends Card['kind']> = { [Each in Card as Each['kind']]: Each }[Kind];

/** What members may answer to a card. */
interface Ballot {
  optionCount: number;
  mostChoices: number;
  hasEnded(now: number): boolean;
  /** The refusal of an answer that comes too late. */
  whenClosed: ErrorCode;
}

interface CardRules<Ruled> {
  /** What a search finds it by. */
  wordsOf(card: Ruled): (string | undefined)[];
  /** Any other text that its sender chose, which only a report needs. */
  smallPrintOf?(card: Ruled): string | undefined;
  ballotOf?(card: Ruled): Ballot;
  /** False for a card that means something only in its own chat. */
  isForwardable: boolean;
  /** Whether it changes what the chat's Balances show. */
  isInAccounts?: true;
}

export const CARD_RULES: { [Kind in Card['kind']]: CardRules<CardOf<Kind>> } = {
  ride: { wordsOf: card => [card.drop.name], isForwardable: true },
  price: { wordsOf: card => [card.title], smallPrintOf: card => card.store, isForwardable: true },
  place: { wordsOf: card => [card.name], isForwardable: true },
  sticker: { wordsOf: () => [], smallPrintOf: card => card.emoji, isForwardable: true },
  split: {
    wordsOf: card => [card.title],
    smallPrintOf: card => card.upi_id,
    isForwardable: false,
    isInAccounts: true,
  },
  payment: { wordsOf: () => [], smallPrintOf: rupeesOn, isForwardable: false, isInAccounts: true },
  reminder: { wordsOf: () => [], smallPrintOf: rupeesOn, isForwardable: false, isInAccounts: true },
  poll: {
    wordsOf: card => [card.question, ...card.options],
    ballotOf: ({ options, multiple }) => ({
      optionCount: options.length,
      mostChoices: multiple ? options.length : 1,
      hasEnded: () => false,
      whenClosed: 'poll_closed',
    }),
    isForwardable: false,
  },
  plan: {
    wordsOf: card => [card.title, card.place?.name],
    ballotOf: card => ({
      optionCount: PLAN_ANSWERS.length,
      mostChoices: 1,
      hasEnded: now => isPlanOver(card, now),
      whenClosed: 'plan_over',
    }),
    isForwardable: false,
  },
};

function rupeesOn({ paise }: { paise: number }): string {
  return `₹${paise / PAISE_PER_RUPEE}`;
}

function rulesOf({ kind }: Card): CardRules<Card> {
  return CARD_RULES[kind];
}

export function searchTextOfCard(card: Card): string {
  return rulesOf(card).wordsOf(card).join('\n');
}

/** Every text on a card that its sender could have chosen. */
export function wordsOnCard(card: Card): string {
  const rules = rulesOf(card);

  return [...rules.wordsOf(card), rules.smallPrintOf?.(card)].filter(Boolean).join(' · ');
}

export function ballotOf(card: Card): Ballot | undefined {
  return rulesOf(card).ballotOf?.(card);
}

export function isInAccounts(card: Card | null | undefined): boolean {
  return Boolean(card && isCardKind(card.kind) && rulesOf(card).isInAccounts);
}

export function isCardKind(word: string): word is Card['kind'] {
  return Object.hasOwn(CARD_RULES, word);
}
