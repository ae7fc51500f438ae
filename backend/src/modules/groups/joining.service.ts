import { buffer } from 'node:stream/consumers';

import {
  isErrorCode,
  MAX_GROUP_MEMBERS,
  type Conversation,
  type InvitedGroup,
} from '@tapri/contract';
import { sql } from 'drizzle-orm';

import type { Actor, AsMember } from '../../actor';
import type { MediaStore } from '../../adapters/mediaStore';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { findConversationsById } from '../conversations/conversations.service';
import { smallKeyOf } from '../media/media.service';

type InvitedRow = Omit<InvitedGroup, 'photo'> & { avatar_id: string | null };

type Joining = { outcome: string; chat: string; raised: number; recipients: string[] | null };

export async function getInvitedGroup(
  asMember: AsMember,
  store: MediaStore,
  code: string,
): Promise<InvitedGroup> {
  const { rows } = await asMember(me =>
    me.db.execute<InvitedRow>(sql`select * from invited_group(${code})`),
  );
  const { avatar_id, ...group } = firstOrNotFound(rows);
  if (!avatar_id) return { ...group, photo: null };

  const bytes = await buffer(await store.read(smallKeyOf(avatar_id)));
  return { ...group, photo: `data:image/webp;base64,${bytes.toString('base64')}` };
}

/** Undefined while the member waits for an admin's approval. */
export async function joinGroup(me: Actor, code: string): Promise<Conversation | undefined> {
  const { rows } = await me.db.execute<Joining>(
    sql`select * from join_group(${code}, ${MAX_GROUP_MEMBERS})`,
  );
  const { outcome, chat, raised, recipients } = firstOrNotFound(rows);
  if (isErrorCode(outcome)) throw new Refusal(outcome);

  if (recipients)
    me.emit(recipients, 'conversation.changed', { conversation_id: chat, revision: raised });

  const [group] = await findConversationsById(me, [chat]);
  return group;
}
