import { useQuery } from '@tanstack/react-query';

import type { Loadable } from '@shared/components/QueryView';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { closeFriendService } from '../services/closeFriendService';
import { CLOSE_FRIEND } from '../store/kinds';
import { CLOSE_FRIENDS_KEY } from '../store/postCache';
import { afterCloseFriend } from '../store/waiting';

export function useCloseFriendIds(): Loadable<string[]> {
  const { api } = useSession();
  const changes = useWaiting(entries => entriesOf(CLOSE_FRIEND, entries));
  const { data, error, refetch } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: CLOSE_FRIENDS_KEY,
    queryFn: () => closeFriendService.listIds(api),
  });

  return { data: data && changes.reduce(afterCloseFriend, data), error, refetch };
}
