import type { Conversation, Member, PublicProfile } from '@tapri/contract';
import { difference } from 'es-toolkit';

/** A chat's row in the list, exact as of its `revision`. Its history is held apart from it. */
export interface Chat extends Conversation {
  /** The life of the server's database that `revision` belongs to. */
  epoch: string | null;
  /** How far the member has read on this phone, which the server may not have heard yet. */
  seenAt: string | null;
  /** When the newest unread messages were sent, as far as this phone counted them itself. */
  arrivals?: string[];
  /** A group's profile ids, each at the place that gives them their colour on this phone. */
  places?: string[];
}

export function memberOf(chat: Chat | undefined, profileId: string): Member | undefined {
  return chat?.members.find(member => member.profile_id === profileId);
}

/** The other person, in a direct chat. */
export function peerOf(chat: Chat | undefined, memberId: string): PublicProfile | undefined {
  if (chat?.kind !== 'direct') return undefined;

  return chat.members.find(member => member.profile_id !== memberId)?.profile;
}

export function placesIn({ places, members }: Chat): string[] {
  return places ?? members.map(member => member.profile_id);
}

/** Everyone keeps their place, but a newcomer takes over that of someone who has left. */
export function placesAfter(held: Chat | undefined, fresh: Conversation): Chat['places'] {
  if (fresh.kind !== 'group') return undefined;

  const places = held ? placesIn(held) : [];
  const memberIds = fresh.members.map(member => member.profile_id);
  const newcomers = difference(memberIds, places);
  const refilled = places.map(id => (memberIds.includes(id) ? id : (newcomers.shift() ?? id)));

  return [...refilled, ...newcomers];
}
