import type { PublicProfile } from '@tapri/contract';

import { useCircle } from '@features/friends';
import { useChatList, type Recipient } from '@features/messages';
import type { Loadable } from '@shared/components/QueryView';

export interface Destination extends Pick<PublicProfile, 'id' | 'display_name'> {
  handle?: string;
  to: Recipient;
}

/** The member's groups and friends that match a search. */
export function useDestinations(typed: string): Loadable<Destination[]> {
  const { data: chats = [] } = useChatList();
  const { data: friends, error, refetch } = useCircle('friend');

  const groups = chats
    .filter(chat => chat.kind === 'group')
    .map(({ id, title }): Destination => ({ id, display_name: title ?? '', to: { chatId: id } }));
  const people = friends?.map(friend => ({ ...friend, to: { friendId: friend.id } }));

  function matches({ display_name, handle = '' }: Destination): boolean {
    return `${display_name} @${handle}`.toLowerCase().includes(typed.trim().toLowerCase());
  }

  return { data: people && [...groups, ...people].filter(matches), error, refetch };
}
