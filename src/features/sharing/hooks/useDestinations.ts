import { matcherFor, type PublicProfile } from '@tapri/contract';

import { useCircle } from '@features/friends';
import { useChatList, type Recipient } from '@features/messages';
import type { Loadable } from '@shared/components/QueryView';

export interface Destination extends Pick<PublicProfile, 'id' | 'display_name'> {
  handle?: string;
  avatar_url?: string | null;
  to: Recipient;
}

/** The member's groups and friends that match a search. */
export function useDestinations(typed: string): Loadable<Destination[]> {
  const { data: chats = [] } = useChatList();
  const { data: friends, error, refetch } = useCircle('friend');

  const groups = chats
    .filter(chat => chat.kind === 'group')
    .map(({ id, title, avatar_url }): Destination => ({
      id,
      display_name: title ?? '',
      avatar_url,
      to: { chatId: id },
    }));
  const people = friends?.map(friend => ({ ...friend, to: { friendId: friend.id } }));
  const matches = matcherFor(typed);

  function isWanted({ display_name, handle = '' }: Destination): boolean {
    return typed.trim() === '' || matches(`${display_name} ${handle}`);
  }

  return { data: people && [...groups, ...people].filter(isWanted), error, refetch };
}
