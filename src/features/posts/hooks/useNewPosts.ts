import type { PostKind } from '@tapri/contract';
import { useEffect, useState } from 'react';

import { useSession } from '@shared/session/useSession';

import { FEEDS_KEY } from '../store/postCache';
import { useFeed } from './usePosts';

interface NewPosts {
  areWaiting: boolean;
  /** Starts the feed again from its top. */
  show: () => void;
}

export function useNewPosts(kind: PostKind): NewPosts {
  const { socket, queryClient } = useSession();
  const { data: posts } = useFeed(kind);
  const [newestId, setNewestId] = useState<string | null>(null);

  useEffect(
    () => socket.on('post.new', post => post.kind === kind && setNewestId(post.id)),
    [socket, kind],
  );

  if (posts?.some(post => post.id === newestId)) setNewestId(null);

  return {
    areWaiting: newestId !== null && posts !== undefined,
    show() {
      setNewestId(null);
      void queryClient.resetQueries({ queryKey: [...FEEDS_KEY, kind] });
    },
  };
}
