import type { Card, LedgerEntry, Message } from '@tapri/contract';

import { unsentMessagesIn, type OutgoingMessage } from '@features/messages';
import type { Entry } from '@shared/outbox/entry';

const MONEY_CARDS: Card['kind'][] = ['split', 'payment', 'reminder'];

interface Sent extends Pick<Message, 'id' | 'sender_id' | 'sent_at'> {
  card?: Card | null;
}

/** What a message enters in its chat's ledger, if it is a bill or a payment. */
export function ledgerEntryOf({ id, sender_id, sent_at, card }: Sent): LedgerEntry | undefined {
  const entry = { id, author_id: sender_id, created_at: sent_at, cancelled_at: null };

  if (card?.kind === 'split') {
    const { title, shares, paid_by = sender_id } = card;
    return { ...entry, kind: 'bill', title, payer_id: paid_by, shares };
  }
  if (card?.kind !== 'payment') return undefined;

  const shares = [{ profile_id: card.to, paise: card.paise }];
  return { ...entry, kind: 'payment', title: null, payer_id: card.from, shares };
}

/** A refused message stays in the outbox, but counts for nothing. */
export function messagesOnTheirWay(waiting: Entry[], chatId: string): OutgoingMessage[] {
  return unsentMessagesIn(waiting, chatId).filter(({ failure }) => !failure);
}

/** The member's bills, payments and reminders that the server would not take. */
export function refusedCardsIn(waiting: Entry[], chatId: string): OutgoingMessage[] {
  return unsentMessagesIn(waiting, chatId).filter(
    ({ failure, payload: { content } }) =>
      failure && content.card && MONEY_CARDS.includes(content.card.kind),
  );
}

/** The member's bills and payments that are on their way, each under its client id. */
export function unsentEntriesIn(waiting: Entry[], chatId: string, memberId: string): LedgerEntry[] {
  return messagesOnTheirWay(waiting, chatId).flatMap(
    ({ id, writtenAt, payload: { content } }) =>
      ledgerEntryOf({ id, sender_id: memberId, sent_at: writtenAt, card: content.card }) ?? [],
  );
}
