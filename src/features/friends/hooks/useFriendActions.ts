import type { PublicProfile } from '@tapri/contract';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { useSession } from '@shared/session/useSession';

import { friendService } from '../services/friendService';
import { REQUEST } from '../store/kinds';
import { withoutPerson, type Circle, type Relation } from '../store/relations';
import { RELATIONS_KEY } from './useCircle';

interface Move {
  /** Where the person ends up; null for nowhere. */
  to: Circle | null;
  send: () => Promise<void>;
}

interface FriendActions {
  request: () => void;
  accept: (friendshipId: string) => void;
  end: (friendshipId: string) => void;
  block: () => void;
  unblock: () => void;
}

export function useFriendActions(profile: PublicProfile): FriendActions {
  const { api, outbox } = useSession();

  const { mutate: move } = useOptimisticMutation<Relation[], Move>({
    queryKey: RELATIONS_KEY,
    mutationFn: ({ send }) => send(),
    predict(relations, { to }) {
      const others = withoutPerson(relations, profile);
      return to ? [...others, { kind: to, profile }] : others;
    },
  });

  return {
    request: () => outbox.add(REQUEST, { profile }),
    accept: id => move({ to: 'friend', send: () => friendService.accept(api, id) }),
    end: id => move({ to: null, send: () => friendService.end(api, id) }),
    block: () => move({ to: 'blocked', send: () => friendService.block(api, profile.id) }),
    unblock: () => move({ to: null, send: () => friendService.unblock(api, profile.id) }),
  };
}
