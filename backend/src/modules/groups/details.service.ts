import type { Conversation, GroupChanges, Notice } from '@tapri/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { Actor } from '../../actor';
import type { Queries } from '../../db/database';
import { getConversation } from '../conversations/conversations.service';
import { conversations } from '../conversations/conversations.tables';
import { attachments } from '../media/media.tables';
import { avatarUrlFor } from '../profiles/profiles.service';
import { postNotice } from '../revisions/notices.service';
import { assertAdmin, lockGroup } from './groupRules';

/** Each of the name, the description and the photo that changes gets a line in the chat. */
export async function changeGroup(
  me: Actor,
  id: string,
  { title, description, avatar_id }: GroupChanges,
): Promise<Conversation> {
  const group = await lockGroup(me, id);
  assertAdmin(me, group);
  const avatar_url = await avatarUrlFor(me, { avatar_id });

  async function set(
    fields: PgUpdateSetSource<typeof conversations>,
    notice: Notice,
  ): Promise<void> {
    await me.db.update(conversations).set(fields).where(eq(conversations.id, id));
    await postNotice(me, id, notice);
  }

  if (title !== undefined && title !== group.title)
    await set({ title }, { kind: 'renamed', title });
  if (description !== undefined && description !== (group.description ?? ''))
    await set({ description: description || null }, { kind: 'described' });
  if (avatar_url !== undefined && avatar_url !== (group.avatar_url ?? null))
    await set({ avatar_id, avatar_url }, { kind: 'photo_changed' });

  return getConversation(me, id);
}

/** For the purge: a group's photo is the file of whoever set it. */
export async function removeGroupPhotos(db: Queries, memberId: string): Promise<void> {
  const theirFiles = db
    .select({ id: attachments.id })
    .from(attachments)
    .where(eq(attachments.owner_id, memberId));

  await db
    .update(conversations)
    .set({ avatar_id: null, avatar_url: null, revision: sql`${conversations.revision} + 1` })
    .where(inArray(conversations.avatar_id, theirFiles));
}
