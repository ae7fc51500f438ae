import {
  MESSAGE_PAGE_SIZE,
  type CatchUp,
  type ChatChange,
  type Message,
  type Receipt,
  type Revisions,
} from '@tapri/contract';
import { omit } from 'es-toolkit';

import { withMessages, type Chat } from './chat';

type Chats = Record<string, Chat>;

export function applyReceipt(chat: Chat, receipt: Receipt): Chat {
  const { profile_id, last_delivered_at, last_read_at, unread_count = chat.unread_count } = receipt;

  const members = chat.members.map(member =>
    member.profile_id === profile_id ? { ...member, last_delivered_at, last_read_at } : member,
  );
  return { ...chat, members, unread_count };
}

export function applyNewMessage(chat: Chat, message: Message, memberId: string): Chat {
  const unread_count = chat.unread_count + (message.sender_id === memberId ? 0 : 1);

  return withMessages({ ...chat, unread_count, active_at: message.sent_at }, [message]);
}

/** `asked` holds the revisions that the request carried. */
export function applyCatchUp(chats: Chats, answer: CatchUp, asked: Revisions): Chats {
  const result: Chats = omit(chats, answer.removed_ids);

  for (const change of answer.changes) {
    const { id, revision } = change.conversation;
    const held = chats[id];
    const liveEventsGotFurther = held && held.revision !== asked[id] && held.revision >= revision;

    if (!liveEventsGotFurther) result[id] = applyChange(held, change);
  }

  return result;
}

function applyChange(
  held: Chat | undefined,
  { conversation, messages, restart }: ChatChange,
): Chat {
  const current = omit(conversation, ['last_message']);
  if (held && !restart) return withMessages({ ...held, ...current }, messages);

  const oldest = restart ? messages[MESSAGE_PAGE_SIZE - 1] : undefined;
  const empty: Chat = {
    ...current,
    messages: {},
    order: [],
    completeFrom: oldest?.sent_at ?? null,
    startedAt: current.revision,
    seen: held?.seen ?? null,
    draft: held?.draft ?? '',
  };
  return withMessages(empty, messages);
}
