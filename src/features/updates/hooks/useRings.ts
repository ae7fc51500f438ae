import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFeed } from '@features/posts';
import type { PagedList } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { toRings, type Ring } from '../store/rings';

// The server's clock decides when an Update ends, so the phone keeps asking.
const EXPIRY_CHECK_MS = 60_000;

/** The rings, kept current while their screen is in view. */
export function useRings(): PagedList<Ring> {
  const { memberId, socket } = useSession();
  const feed = useFeed('update');
  const { refetch } = feed;

  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void refetch();
      const timer = setInterval(refresh, EXPIRY_CHECK_MS);
      const unsubscribe = socket.on('post.new', ({ kind }) => kind === 'update' && refresh());

      refresh();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [socket, refetch]),
  );

  return { ...feed, data: feed.data && toRings(feed.data, memberId) };
}
