import { eq, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { firstOrNotFound } from '../../db/rows';
import { conversations, members } from './conversations.tables';

interface RaisedRevision {
  revision: number;
  memberIds: string[];
}

/** Every change to a conversation takes this lock first, so changes commit in revision order. */
export async function lockConversation(me: Actor, id: string): Promise<void> {
  await me.db
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.id, id))
    .for('no key update')
    .then(firstOrNotFound);
}

/** Counts one change, and says who should hear of it. */
export function raiseRevision(me: Actor, id: string): Promise<RaisedRevision> {
  const memberIds = me.db
    .select({ id: members.profile_id })
    .from(members)
    .where(eq(members.conversation_id, id));

  return me.db
    .update(conversations)
    .set({ revision: sql`${conversations.revision} + 1` })
    .where(eq(conversations.id, id))
    .returning({ revision: conversations.revision, memberIds: sql<string[]>`array${memberIds}` })
    .then(firstOrNotFound);
}
