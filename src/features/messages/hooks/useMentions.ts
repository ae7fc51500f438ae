import type { ChatMention, Mention, PublicProfile } from '@tapri/contract';

import { memberOf } from '../store/chat';
import { useChatState } from './useMessageEngine';

/** With each member's name as it is now. Someone who has left the group goes by their handle. */
export function useMentions(chatId: string, mentions: ChatMention[] = []): Mention[] {
  const names = useChatState(({ chats }) =>
    mentions.map(({ profile_id }) => memberOf(chats[chatId], profile_id)?.profile.display_name),
  );

  return mentions.map((mention, place) => ({
    ...mention,
    display_name: names[place] ?? mention.handle,
  }));
}

/** Everyone whom a new message could mention. */
export function useMentionable(chatId: string): (PublicProfile & Mention)[] {
  const profiles = useChatState(({ chats: { [chatId]: chat } }) =>
    chat?.kind === 'group' ? chat.members.map(member => member.profile) : [],
  );

  return profiles.map(profile => ({ ...profile, profile_id: profile.id }));
}
