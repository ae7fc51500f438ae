import { useQueries } from '@tanstack/react-query';
import type { PostKind } from '@tapri/contract';
import { useEffect, useState } from 'react';

import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { FEEDS_KEY, postKey } from '../store/postCache';
import { useFeed } from './usePosts';

interface NewPosts {
  areWaiting: boolean;
  /** Starts the feed again from its top. */
  show: () => void;
}

/** While the member is looking at the top of a feed, new posts join it without waiting. */
export function useNewPosts(kind: PostKind, isTopInView: boolean): NewPosts {
  const { api, socket, queryClient } = useSession();
  const { data: shown, refetch } = useFeed(kind);
  const [heardIds, setHeardIds] = useState<string[]>([]);

  useEffect(
    () =>
      socket.on('post.new', post => post.kind === kind && setHeardIds(ids => [...ids, post.id])),
    [socket, kind],
  );

  // A post that the phone holds follows its deletion, so each is fetched as it is heard of.
  const heard = useQueries({
    queries: heardIds.map(id => ({
      queryKey: postKey(id),
      queryFn: () => postService.find(api, id),
    })),
  });
  const count = heard.filter(query => query.data).length;

  const unshownIds = heardIds.filter(id => !shown?.some(post => post.id === id));
  if (unshownIds.length < heardIds.length) setHeardIds(unshownIds);

  useEffect(() => {
    if (count > 0 && isTopInView) void refetch();
  }, [count, isTopInView, refetch]);

  return {
    areWaiting: count > 0 && shown !== undefined && !isTopInView,
    show() {
      setHeardIds([]);
      void queryClient.resetQueries({ queryKey: [...FEEDS_KEY, kind] });
    },
  };
}
