import {
  amountOf,
  transfersFor,
  type Accounts,
  type Balances,
  type OwnBalance,
} from '@tapri/contract';
import { and, desc, eq, gt, isNotNull, ne, sql } from 'drizzle-orm';
import { sumBy, union } from 'es-toolkit';

import type { Actor } from '../../actor';
import { daysFromNow } from '../../db/columns';
import { messages } from '../messages/messages.tables';
import { isOpenChat } from '../messages/openChats';
import { profiles } from '../profiles/profiles.tables';
import { memberIdsOf } from '../revisions/revisions.service';
import { balances, ledgerEntries } from './bills.tables';

const REMINDER_GAP_DAYS = 1;
// A phone sends a chat's entries one at a time, so only the latest can be in doubt.
const LATEST_COUNTED = 20;

export async function getBalances(me: Actor, chatId: string): Promise<Balances> {
  const memberIds = await memberIdsOf(me, chatId);
  const unsettled = await me.db
    .select({ profile_id: balances.profile_id, paise: balances.paise })
    .from(balances)
    .where(and(eq(balances.conversation_id, chatId), ne(balances.paise, 0)));

  const unsettledIds = unsettled.map(balance => balance.profile_id);
  const items = union(memberIds, unsettledIds)
    .sort()
    .map(profile_id => ({ profile_id, paise: amountOf(unsettled, profile_id) }));
  return { items, transfers: transfersFor(items) };
}

export async function getAccounts(me: Actor, chatId: string): Promise<Accounts> {
  const people = await me.db
    .select({
      id: profiles.id,
      bills_paid: balances.bills_paid,
      upi_id: sql<string | null>`case when not ${profiles.is_deleted} then ${balances.upi_id} end`,
    })
    .from(balances)
    .innerJoin(profiles, eq(profiles.id, balances.profile_id))
    .where(eq(balances.conversation_id, chatId));

  return {
    ...(await getBalances(me, chatId)),
    bill_count: sumBy(people, person => person.bills_paid),
    upi_ids: Object.fromEntries(people.flatMap(({ id, upi_id }) => (upi_id ? [[id, upi_id]] : []))),
    reminded_ids: await listRemindedIds(me, chatId),
    counted_ids: await listCountedIds(me, chatId),
  };
}

/** In each of the member's chats where they owe or are owed, and a payment can be recorded. */
export function listOwnBalances(me: Actor): Promise<OwnBalance[]> {
  const { conversation_id, profile_id, paise } = balances;

  return me.db
    .select({ conversation_id, paise })
    .from(balances)
    .where(and(eq(profile_id, me.id), ne(paise, 0), isOpenChat(conversation_id)));
}

export async function setUpiId(
  me: Actor,
  conversation_id: string,
  upi_id: string | null,
): Promise<void> {
  const memberIds = await memberIdsOf(me, conversation_id);

  await me.db
    .insert(balances)
    .values({ conversation_id, profile_id: me.id, upi_id })
    .onConflictDoUpdate({
      target: [balances.conversation_id, balances.profile_id],
      set: { upi_id },
    });
  me.emit(memberIds, 'balances.changed', { conversation_id });
}

export async function listRemindedIds(me: Actor, chatId: string): Promise<string[]> {
  const reminders = await me.db
    .select({ id: sql<string>`${messages.card} ->> 'profile_id'` })
    .from(messages)
    .where(
      and(
        eq(messages.conversation_id, chatId),
        gt(messages.sent_at, daysFromNow(-REMINDER_GAP_DAYS)),
        eq(messages.sender_id, me.id),
        sql`${messages.card} ->> 'kind' = 'reminder'`,
      ),
    );

  return reminders.map(({ id }) => id);
}

async function listCountedIds(me: Actor, chatId: string): Promise<string[]> {
  const isInChat = eq(ledgerEntries.conversation_id, chatId);

  const written = await me.db
    .select({ id: messages.client_id })
    .from(ledgerEntries)
    .innerJoin(messages, eq(messages.id, ledgerEntries.id))
    .where(and(isInChat, eq(ledgerEntries.author_id, me.id)))
    .orderBy(desc(ledgerEntries.created_at))
    .limit(LATEST_COUNTED);
  const cancelled = await me.db
    .select({ id: ledgerEntries.id })
    .from(ledgerEntries)
    .where(and(isInChat, isNotNull(ledgerEntries.cancelled_at)))
    .orderBy(desc(ledgerEntries.cancelled_at))
    .limit(LATEST_COUNTED);

  return [...written, ...cancelled].map(({ id }) => id);
}
