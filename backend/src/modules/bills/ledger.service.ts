import { mayCancel, totalOf, type LedgerEntry, type List } from '@tapri/contract';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { firstOrNotFound, pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { assertVisible, isWithheld } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { postNotice } from '../revisions/notices.service';
import { lockConversation } from '../revisions/revisions.service';
import { ledgerEntries } from './bills.tables';

const PAGE_SIZE = 30;

const entryFields = {
  ...omit(getTableColumns(ledgerEntries), ['conversation_id', 'message_id']),
  client_id: messages.client_id,
  title: sql<string | null>`case when not ${isWithheld} then ${messages.card} ->> 'title' end`,
};

function findEntries(me: Actor, chatId: string, filter?: SQL): Promise<LedgerEntry[]> {
  return me.db
    .select(entryFields)
    .from(ledgerEntries)
    .innerJoin(messages, eq(messages.id, ledgerEntries.message_id))
    .where(and(eq(ledgerEntries.conversation_id, chatId), filter))
    .orderBy(desc(ledgerEntries.created_at), desc(ledgerEntries.id))
    .limit(PAGE_SIZE + 1);
}

/** The bills and payments since the member joined, also those that they deleted for themselves. */
export async function pageOfLedger(
  me: Actor,
  chatId: string,
  cursor?: Cursor,
): Promise<List<LedgerEntry>> {
  await assertVisible(me, chatId);
  const rows = await findEntries(
    me,
    chatId,
    olderThan(cursor, ledgerEntries.created_at, ledgerEntries.id),
  );

  return pageOf(rows, PAGE_SIZE, last => toCursor(last.created_at, last.id));
}

/** Cancels a bill or undoes a payment, with a line in the chat that says so. */
export async function cancelEntry(me: Actor, chatId: string, id: string): Promise<void> {
  await lockConversation(me, chatId);
  const entry = firstOrNotFound(await findEntries(me, chatId, eq(ledgerEntries.id, id)));

  if (!mayCancel(entry, me.id)) throw new Refusal('not_yours_to_cancel');
  if (entry.cancelled_at) return;

  await postNotice(me, chatId, { kind: `${entry.kind}_cancelled`, paise: totalOf(entry.shares) });
  await me.db.execute(sql`select cancel_entry(${id})`);
}
