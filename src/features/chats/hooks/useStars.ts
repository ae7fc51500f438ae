import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Message } from '@tapri/contract';
import { without } from 'es-toolkit';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useRefetchOn } from '@shared/session/useRefetchOn';
import { useSession } from '@shared/session/useSession';

import { starService } from '../services/starService';

export const STARS_KEY = ['stars'];
const IDS_KEY = [...STARS_KEY, 'ids'];
const MESSAGES_KEY = [...STARS_KEY, 'messages'];

interface Starring {
  messageId: string;
  isStarred: boolean;
}

export function useIsStarred(messageId: string): boolean {
  const { api } = useSession();

  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: IDS_KEY,
    queryFn: () => starService.ids(api),
    select: ids => ids.includes(messageId),
    // The server says when stars change, so a row that scrolls into view need not ask.
    staleTime: Infinity,
  });
  return data ?? false;
}

export function useSetStar(): (starring: Starring) => void {
  const { api } = useSession();

  return useOptimisticMutation<string[], Starring>({
    queryKey: IDS_KEY,
    mutationFn: ({ messageId, isStarred }) => starService.set(api, messageId, isStarred),
    predict: (ids, { messageId, isStarred }) =>
      isStarred ? [...ids, messageId] : without(ids, messageId),
  }).mutate;
}

export function useStarredMessages(): UseInfiniteQueryResult<Message[]> {
  const { api } = useSession();

  useRefetchOn('message.updated', MESSAGES_KEY);
  useRefetchOn('conversation.changed', MESSAGES_KEY);

  return useInfiniteQuery({
    queryKey: MESSAGES_KEY,
    queryFn: ({ pageParam }) => starService.list(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // Off screen nothing would tell this copy that a message was deleted.
    gcTime: 0,
  });
}
