import { matcherFor, type Friendship, type PublicProfile } from '@tapri/contract';

export type Circle = 'friend' | 'received' | 'sent' | 'blocked';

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

/** Those in whose name or handle every typed word starts a word. */
export function peopleNamed(typed: string, people: PublicProfile[]): PublicProfile[] {
  const matches = matcherFor(typed);

  return people.filter(({ display_name, handle }) => matches(`${display_name} ${handle}`));
}

export function strangersAmong(people: PublicProfile[], relations: Relation[]): PublicProfile[] {
  return people.filter(({ id }) => !relations.some(relation => relation.profile.id === id));
}

/** Adds the requests that are still in the outbox. */
export function withRequestsTo(people: PublicProfile[], relations: Relation[]): Relation[] {
  const unsent = strangersAmong(people, relations).map((profile): Relation => ({
    kind: 'sent',
    profile,
  }));

  return [...relations, ...unsent];
}

function circleOf({ status, requester_id, profile }: Friendship): Circle {
  if (status === 'accepted') return 'friend';

  return requester_id === profile.id ? 'received' : 'sent';
}
