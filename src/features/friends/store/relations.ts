import type { Friendship, PublicProfile } from '@tapri/contract';

export const CIRCLES = ['friend', 'received', 'sent', 'blocked'] as const;
export type Circle = (typeof CIRCLES)[number];

/** How the member stands with one other person. */
export interface Relation {
  kind: Circle;
  profile: PublicProfile;
  /** Missing for a block, and for a request that is still on its way to the server. */
  friendshipId?: string;
}

/** One relation a person. A block hides the friendship that it suspends. */
export function toRelations(friendships: Friendship[], blocked: PublicProfile[]): Relation[] {
  const blockedIds = new Set(blocked.map(profile => profile.id));

  return [
    ...friendships
      .filter(friendship => !blockedIds.has(friendship.profile.id))
      .map(friendship => ({
        kind: circleOf(friendship),
        profile: friendship.profile,
        friendshipId: friendship.id,
      })),
    ...blocked.map((profile): Relation => ({ kind: 'blocked', profile })),
  ];
}

export function withoutPerson(relations: Relation[], profile: PublicProfile): Relation[] {
  return relations.filter(relation => relation.profile.id !== profile.id);
}

function circleOf({ status, requester_id, profile }: Friendship): Circle {
  if (status === 'accepted') return 'friend';

  return requester_id === profile.id ? 'received' : 'sent';
}
