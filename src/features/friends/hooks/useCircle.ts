import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@tapri/contract';

import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import type { Api } from '@shared/services/api';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { friendService } from '../services/friendService';
import { REQUEST } from '../store/kinds';
import {
  strangersAmong,
  toRelations,
  withRequestsTo,
  type Circle,
  type Relation,
} from '../store/relations';

export const RELATIONS_KEY = ['relations'];

type AnyRelation = Relation | { kind: 'self' | 'stranger'; friendshipId?: undefined };

async function fetchRelations(api: Api): Promise<Relation[]> {
  const [friendships, blocked] = await Promise.all([
    friendService.list(api),
    friendService.listBlocked(api),
  ]);

  return toRelations(friendships, blocked);
}

export function relationsQuery(api: Api): FetchQueryOptions<Relation[]> {
  return { ...KEPT_OFFLINE, queryKey: RELATIONS_KEY, queryFn: () => fetchRelations(api) };
}

function useRelations<Selected>(
  select: (relations: Relation[]) => Selected,
): UseQueryResult<Selected> {
  const { api } = useSession();
  const asked = useWaiting(entries =>
    entriesOf(REQUEST, entries).map(entry => entry.payload.profile),
  );

  return useQuery({
    ...relationsQuery(api),
    select: relations => select(withRequestsTo(asked, relations)),
  });
}

export function useCircle(circle: Circle): UseQueryResult<PublicProfile[]> {
  return useRelations(relations =>
    relations.filter(({ kind }) => kind === circle).map(({ profile }) => profile),
  );
}

/** Undefined until the member's friends have loaded. */
export function useRelation(profileId: string | undefined): AnyRelation | undefined {
  const { memberId } = useSession();

  return useRelations((relations): AnyRelation => {
    if (profileId === memberId) return { kind: 'self' };

    return relations.find(({ profile }) => profile.id === profileId) ?? { kind: 'stranger' };
  }).data;
}

export function useStrangersAmong(people: PublicProfile[]): PublicProfile[] {
  const { memberId } = useSession();
  const others = people.filter(person => person.id !== memberId);

  return useRelations(relations => strangersAmong(others, relations)).data ?? [];
}
