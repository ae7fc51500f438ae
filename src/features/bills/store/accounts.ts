import { amountOf, totalOf, transfersFor, type Accounts, type LedgerEntry } from '@tapri/contract';
import { omit, uniq } from 'es-toolkit';

import { entriesOf, type Entry } from '@shared/outbox/entry';

import { CANCEL, SET_UPI_ID } from './kinds';
import { messagesOnTheirWay, unsentEntriesIn } from './ledger';

/** How much an entry adds to someone's balance. */
export function effectOn(profileId: string, { payer_id, shares }: LedgerEntry): number {
  return (payer_id === profileId ? totalOf(shares) : 0) - amountOf(shares, profileId);
}

/** Adds an entry, or with -1 takes it out, unless the accounts already count that. */
export function withEntry(accounts: Accounts, entry: LedgerEntry, direction: 1 | -1): Accounts {
  if (accounts.counted_ids.includes(entry.id)) return accounts;

  const ids = [...accounts.items, ...entry.shares].map(amount => amount.profile_id);
  const items = uniq([...ids, entry.payer_id]).map(profile_id => ({
    profile_id,
    paise: amountOf(accounts.items, profile_id) + direction * effectOn(profile_id, entry),
  }));

  return {
    ...accounts,
    items,
    transfers: transfersFor(items),
    bill_count: accounts.bill_count + (entry.kind === 'bill' ? direction : 0),
    counted_ids: [...accounts.counted_ids, entry.id],
  };
}

/** A chat's accounts as they will be once the server has what waits in the outbox. */
export function withWaiting(
  stored: Accounts,
  waiting: Entry[],
  chatId: string,
  memberId: string,
): Accounts {
  const isHere = ({ payload }: Entry<{ chatId: string }>): boolean => payload.chatId === chatId;
  let accounts = stored;
  let { upi_ids } = stored;

  for (const entry of unsentEntriesIn(waiting, chatId, memberId))
    accounts = withEntry(accounts, entry, 1);
  for (const { payload } of entriesOf(CANCEL, waiting).filter(isHere))
    accounts = withEntry(accounts, payload.entry, -1);
  for (const { payload } of entriesOf(SET_UPI_ID, waiting).filter(isHere))
    upi_ids = payload.upi_id
      ? { ...upi_ids, [memberId]: payload.upi_id }
      : omit(upi_ids, [memberId]);

  const remindedIds = messagesOnTheirWay(waiting, chatId).flatMap(({ payload: { content } }) =>
    content.card?.kind === 'reminder' ? content.card.profile_id : [],
  );
  return { ...accounts, upi_ids, reminded_ids: [...stored.reminded_ids, ...remindedIds] };
}
