import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useFeed } from '@features/posts';
import type { PagedList } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { toRings, type Ring } from '../store/rings';

const REFRESH_MS = 60_000;

/** The rings, kept current while their screen is in view. */
export function useRings(): PagedList<Ring> {
  const { memberId, socket, clock } = useSession();
  const feed = useFeed('update');
  const isFocused = useIsFocused();
  const { refetch, isFetching } = feed;
  const refreshIfIdle = useEffectEvent(() => {
    if (!isFetching) void refetch();
  });

  useEffect(() => {
    if (!isFocused) return;

    const timer = setInterval(() => refreshIfIdle(), REFRESH_MS);
    const unsubscribe = socket.on('post.new', ({ kind }) => kind === 'update' && void refetch());

    refreshIfIdle();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isFocused, socket, refetch]);

  // An Update ends on time on a phone that is offline, too.
  const live = feed.data?.filter(
    ({ expires_at }) => !expires_at || Date.parse(expires_at) > clock.now(),
  );

  return { ...feed, data: live && toRings(live, memberId) };
}
