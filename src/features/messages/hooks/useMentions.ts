import { nameMentions, type ChatMention, type Mention, type PublicProfile } from '@tapri/contract';

import { memberOf } from '../store/chat';
import { useChatState } from './useMessageEngine';

/** With each member's name as it is now. Someone who has left the group goes by their handle. */
export function useMentions(chatId: string, mentions: ChatMention[] = []): Mention[] {
  const names = useChatState(({ chats }) =>
    Object.fromEntries(
      mentions.map(({ profile_id: id }) => [id, memberOf(chats[chatId], id)?.profile.display_name]),
    ),
  );

  return nameMentions(mentions, id => names[id]);
}

/** Everyone whom a new message could mention. */
export function useMentionable(chatId: string): (PublicProfile & Mention)[] {
  const profiles = useChatState(({ chats: { [chatId]: chat } }) =>
    chat?.kind === 'group' ? chat.members.map(member => member.profile) : [],
  );

  return profiles.map(profile => ({ ...profile, profile_id: profile.id }));
}
