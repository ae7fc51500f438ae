import {
  MESSAGE_PAGE_SIZE,
  readingsOf,
  type List,
  type Message,
  type MessageSearch,
  type SharedFilesQuery,
} from '@tapri/contract';
import { and, eq, exists, inArray, isNotNull, isNull, lt, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { toCursor, type Cursor } from '../../db/cursor';
import { pageOf } from '../../db/rows';
import { attachments } from '../media/media.tables';
import { assertVisible, findMessages, isWithheld } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';

const BELONGS_ON = {
  pictures: inArray(attachments.kind, ['image', 'video']),
  documents: and(inArray(attachments.kind, ['audio', 'file']), isNull(attachments.waveform)),
};

/** A function finds the ids without asking the policy about every message. The policy then reads them. */
export async function searchMessages(
  me: Actor,
  { q, conversation_id }: MessageSearch,
  cursor?: Cursor,
): Promise<List<Message>> {
  const [time = null, id = null] = cursor ?? [];
  const limit = MESSAGE_PAGE_SIZE + 1;
  const { joined, apart } = readingsOf(q);
  const isFound = sql`${messages.id} = any(array(
    select search_message_ids(
      ${sql.param(joined)}, ${sql.param(apart)}, ${conversation_id ?? null}, ${time}, ${id}, ${limit})))`;
  const rows = await findMessages(
    me,
    isFound,
    limit,
    sql`${messages.sent_at} desc, ${messages.id} desc`,
  );

  return pageOf(rows, MESSAGE_PAGE_SIZE, last => toCursor(last.sent_at, last.id));
}

export async function listSharedFiles(
  me: Actor,
  conversationId: string,
  { shelf, cursor }: SharedFilesQuery,
): Promise<List<Message>> {
  const itsFile = me.db
    .select({ id: attachments.id })
    .from(attachments)
    .where(and(eq(attachments.id, messages.attachment_id), BELONGS_ON[shelf]));
  const filter = and(
    eq(messages.conversation_id, conversationId),
    cursor ? lt(messages.sent_at, cursor) : undefined,
    isNotNull(messages.attachment_id),
    exists(itsFile),
    not(isWithheld),
  );
  const rows = await findMessages(me, filter, MESSAGE_PAGE_SIZE + 1);

  if (rows.length === 0) await assertVisible(me, conversationId);
  return pageOf(rows, MESSAGE_PAGE_SIZE, last => last.sent_at);
}
