import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Activity } from '@tapri/contract';
import { difference } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useIsInFront } from '@shared/device/useDevice';
import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { activityService } from '../services/activityService';
import { LIST_KEY, UNSEEN_KEY } from '../store/keys';
import { ACTIVITY_SEEN } from '../store/kinds';

export function useActivity(): PagedList<Activity> {
  const { api } = useSession();

  return usePagedList(LIST_KEY, cursor => activityService.list(api, cursor), KEPT_OFFLINE);
}

export function useUnseenActivityCount(): number {
  const { api } = useSession();
  const isJustSeen = useWaiting(entries => entriesOf(ACTIVITY_SEEN, entries).length > 0);
  const { data = 0 } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: UNSEEN_KEY,
    queryFn: () => activityService.countUnseen(api),
  });

  return isJustSeen ? 0 : data;
}

/** Marks a list on screen as seen. Returns the ids that were new, for as long as it stays open. */
export function useMarkSeen(newestFirst: Activity[] = []): string[] {
  const { outbox } = useSession();
  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  const [newIds, setNewIds] = useState<string[]>([]);

  const unseen = newestFirst.filter(activity => !activity.is_seen);
  const arrivedIds = difference(
    unseen.map(activity => activity.id),
    newIds,
  );
  if (arrivedIds.length > 0) setNewIds([...newIds, ...arrivedIds]);

  const until = unseen[0]?.created_at;
  useEffect(() => {
    if (until && isFocused && isInFront) outbox.add(ACTIVITY_SEEN, { until });
  }, [until, isFocused, isInFront, outbox]);

  return newIds;
}
