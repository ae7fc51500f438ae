import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFeed } from '@features/posts';
import type { PagedList } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { toRings, type Ring } from '../store/rings';

const REFRESH_MS = 60_000;

/** The rings, kept current while their screen is in view. */
export function useRings(): PagedList<Ring> {
  const { memberId, socket, clock } = useSession();
  const feed = useFeed('update');
  const { refetch } = feed;

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void refetch();
      const timer = setInterval(refresh, REFRESH_MS);
      const unsubscribe = socket.on('post.new', ({ kind }) => kind === 'update' && refresh());

      refresh();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [socket, refetch]),
  );

  // An Update ends on time on a phone that is offline, too.
  const live = feed.data?.filter(
    ({ expires_at }) => !expires_at || Date.parse(expires_at) > clock.now(),
  );

  return { ...feed, data: live && toRings(live, memberId) };
}
