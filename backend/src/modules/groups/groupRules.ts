import type { Conversation, Member } from '@tapri/contract';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { getConversation } from '../conversations/conversations.service';
import { lockConversation } from '../revisions/revisions.service';

export async function getGroup(me: Actor, id: string): Promise<Conversation> {
  const conversation = await getConversation(me, id);

  if (conversation.kind !== 'group') throw new Refusal('not_a_group');
  return conversation;
}

export async function lockGroup(me: Actor, id: string): Promise<Conversation> {
  await lockConversation(me, id);

  return getGroup(me, id);
}

export function memberOf(group: Conversation, profileId: string): Member {
  const member = group.members.find(({ profile_id }) => profile_id === profileId);
  if (!member) throw new Refusal('not_found');

  return member;
}

export function assertAdmin(me: Actor, group: Conversation): void {
  if (memberOf(group, me.id).role !== 'admin') throw new Refusal('admins_only');
}
