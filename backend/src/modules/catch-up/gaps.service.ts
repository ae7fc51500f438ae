import { MESSAGE_PAGE_SIZE, type ChatChange, type Revisions } from '@tapri/contract';
import { and, desc, eq, gt, sql, type Column, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { isNotHidden } from '../messages/messages.service';
import { hiddenMessages, messages } from '../messages/messages.tables';

export interface Position {
  id: string;
  revision: number;
  restart_revision: number;
}

/** What a phone's copy of one chat lacks. */
export interface Gap extends Pick<ChatChange, 'hidden_ids' | 'restart' | 'has_gap' | 'row_only'> {
  id: string;
  messageIds: string[];
}

/** A copy that is spoiled, or over a page behind, starts again from the newest page. */
export async function findGaps(me: Actor, changed: Position[], held: Revisions): Promise<Gap[]> {
  if (changed.length === 0) return [];

  const copies = changed.map(({ id }) => ({ id, revision: held[id] ?? 0 }));
  const spoiledIds = changed
    .filter(chat => isSpoiled(chat, held[chat.id] ?? 0))
    .map(({ id }) => id);
  const copy = { id: sql<string>`copy.id`, revision: sql`copy.revision` };

  const hiddenSince = me.db
    .select({ id: hiddenMessages.message_id })
    .from(hiddenMessages)
    .where(
      and(eq(hiddenMessages.conversation_id, copy.id), gt(hiddenMessages.revision, copy.revision)),
    );

  function latestBy(order: Column, count: number, filter?: SQL): SQL<string[]> {
    const latest = me.db
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.conversation_id, copy.id), isNotHidden, filter))
      .orderBy(desc(order))
      .limit(count);

    return sql`to_json(array${latest})`;
  }

  const rows = await me.db
    .select({
      id: copy.id,
      hiddenIds: sql<string[]>`array${hiddenSince}`,
      changedIds: latestBy(
        messages.revision,
        MESSAGE_PAGE_SIZE + 1,
        gt(messages.revision, copy.revision),
      ),
      newestIds: latestBy(messages.sent_at, MESSAGE_PAGE_SIZE),
    })
    .from(sql`json_to_recordset(${JSON.stringify(copies)}) as copy (id uuid, revision integer)`);

  return rows.map(({ id, hiddenIds, changedIds, newestIds }) => {
    if (spoiledIds.includes(id))
      return { id, messageIds: newestIds, hidden_ids: [], restart: true, has_gap: false };

    const has_gap = changedIds.length > MESSAGE_PAGE_SIZE;
    const messageIds = has_gap ? newestIds : changedIds;
    return { id, messageIds, hidden_ids: hiddenIds, restart: has_gap, has_gap };
  });
}

/** The phone's copy predates a rejoin or a block, or is ahead of a restored backup. */
function isSpoiled({ revision, restart_revision }: Position, held: number): boolean {
  return held < restart_revision || held > revision;
}
