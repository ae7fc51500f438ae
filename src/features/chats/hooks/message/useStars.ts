import { useQuery } from '@tanstack/react-query';
import { without } from 'es-toolkit';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { starService } from '../../services/starService';

export const STARS_KEY = ['stars'];

interface Starring {
  messageId: string;
  isStarred: boolean;
}

export function useIsStarred(messageId: string): boolean {
  const { api } = useSession();

  const { data } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: STARS_KEY,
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
    queryKey: STARS_KEY,
    mutationFn: ({ messageId, isStarred }) => starService.set(api, messageId, isStarred),
    predict: (ids, { messageId, isStarred }) =>
      isStarred ? [...ids, messageId] : without(ids, messageId),
  }).mutate;
}
