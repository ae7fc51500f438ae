import type { Card, LedgerEntry, Message } from '@tapri/contract';

import { unsentMessagesIn } from '@features/messages';
import type { Entry } from '@shared/outbox/entry';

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

/** The member's bills and payments that are on their way, each under its client id. */
export function unsentEntriesIn(waiting: Entry[], chatId: string, memberId: string): LedgerEntry[] {
  return unsentMessagesIn(waiting, chatId)
    .filter(({ failure }) => !failure)
    .flatMap(
      ({ id, writtenAt, payload }) =>
        ledgerEntryOf({
          id,
          sender_id: memberId,
          sent_at: writtenAt,
          card: payload.content.card,
        }) ?? [],
    );
}
