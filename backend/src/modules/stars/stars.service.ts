import { MESSAGE_PAGE_SIZE, type List, type Message } from '@tapri/contract';
import { and, eq, inArray, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { olderThan, toCursor, type Cursor } from '../../db/cursor';
import { pageOf } from '../../db/rows';
import { Refusal } from '../../errors';
import { findMessages, getMessage } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { stars } from './stars.tables';

export async function listStarredMessages(me: Actor, cursor?: Cursor): Promise<List<Message>> {
  const filter = and(
    inArray(messages.id, me.db.select({ id: stars.message_id }).from(stars)),
    not(messages.deleted_for_all),
    olderThan(cursor, messages.sent_at, messages.id),
  );
  const newestFirst = sql`${messages.sent_at} desc, ${messages.id} desc`;
  const rows = await findMessages(me, filter, MESSAGE_PAGE_SIZE + 1, newestFirst);

  return pageOf(rows, MESSAGE_PAGE_SIZE, last => toCursor(last.sent_at, last.id));
}

export async function listStarredIds(me: Actor): Promise<string[]> {
  const rows = await me.db.select({ id: stars.message_id }).from(stars);

  return rows.map(row => row.id);
}

export async function starMessage(me: Actor, message_id: string): Promise<void> {
  const message = await getMessage(me, message_id);
  if (message.deleted_for_all) throw new Refusal('message_deleted');

  await me.db.insert(stars).values({ profile_id: me.id, message_id }).onConflictDoNothing();
  me.emit([me.id], 'star.changed', { message_id });
}

export async function unstarMessage(me: Actor, message_id: string): Promise<void> {
  await me.db.delete(stars).where(eq(stars.message_id, message_id));

  me.emit([me.id], 'star.changed', { message_id });
}
