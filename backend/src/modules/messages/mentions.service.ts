import { handlesIn, splitAtMentions, type ChatMention } from '@tapri/contract';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { conversations, members } from '../conversations/conversations.tables';
import { profiles } from '../profiles/profiles.tables';
import { messages } from './messages.tables';

/** A condition on `messages`. */
export function mentionsMember(memberId: SQL | string): SQL | undefined {
  const mention = sql`jsonb_build_array(jsonb_build_object('profile_id', ${memberId}::uuid))`;

  return and(isNotNull(messages.mentions), sql`${messages.mentions} @> ${mention}`);
}

export function mayMention(body: string): boolean {
  return handlesIn(body).length > 0;
}

/** Which of a group's members a text names. In an edit, a handle keeps the meaning that it had. */
export async function findMentions(
  me: Actor,
  conversationId: string,
  body: string,
  earlier: ChatMention[] = [],
): Promise<ChatMention[] | undefined> {
  const inGroup = await me.db
    .select({ handle: profiles.handle, profile_id: profiles.id })
    .from(members)
    .innerJoin(conversations, eq(conversations.id, members.conversation_id))
    .innerJoin(profiles, eq(profiles.id, members.profile_id))
    .where(and(eq(conversations.id, conversationId), eq(conversations.kind, 'group')));

  const people = [...earlier, ...inGroup];
  const parts = splitAtMentions(body, people);
  const mentioned = people.filter(person => parts.includes(person));

  return mentioned.length > 0 ? mentioned : undefined;
}
