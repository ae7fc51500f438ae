import { useQuery } from '@tanstack/react-query';
import type { Message } from '@tapri/contract';
import { orderBy } from 'es-toolkit';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { STARRED_IDS_KEY, STARRED_MESSAGES_KEY } from '../engine/stars';
import { starService } from '../services/starService';
import { STAR } from '../store/kinds';

export function useIsStarred(messageId: string): boolean {
  return useAreStarred([messageId]);
}

export function useAreStarred(messageIds: string[]): boolean {
  const { api } = useSession();
  const waiting = useWaiting(entries => {
    const stars = entriesOf(STAR, entries).map(entry => entry.payload);

    return messageIds.map(id => stars.find(star => star.message.id === id)?.isStarred);
  });

  const { data: stored } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: STARRED_IDS_KEY,
    queryFn: () => starService.ids(api),
    select: starredIds => messageIds.map(id => starredIds.includes(id)),
    // The server says when stars change, so a row that scrolls into view need not ask.
    staleTime: Infinity,
  });
  return waiting.every((isStarred, index) => isStarred ?? stored?.[index]);
}

/** With the stars that still wait in the outbox. */
export function useStarredMessages(): PagedList<Message> {
  const { api } = useSession();
  const stars = useWaiting(entries => entriesOf(STAR, entries).map(entry => entry.payload));
  const list = usePagedList(
    STARRED_MESSAGES_KEY,
    cursor => starService.list(api, cursor),
    KEPT_OFFLINE,
  );
  if (stars.length === 0) return list;

  const unchanged =
    list.data?.filter(({ id }) => !stars.some(star => star.message.id === id)) ?? [];
  const added = stars.filter(star => star.isStarred).map(star => star.message);
  return { ...list, data: orderBy([...unchanged, ...added], ['sent_at'], ['desc']) };
}
