import { useQuery } from '@tanstack/react-query';
import type { Post, PostKind, PostVisitor } from '@tapri/contract';
import { useMemo } from 'react';

import type { Loadable } from '@shared/components/QueryView';
import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { useWaiting } from '@shared/outbox/useOutbox';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { postService, type Visits } from '../services/postService';
import { cachedPost, feedKey, postKey, responsesKey } from '../store/postCache';
import { afterWaiting, postEntriesIn } from '../store/waiting';

/** The posts of the member and their friends, or those of one author. */
export function useFeed(kind: PostKind, author_id?: string): PagedList<Post> {
  const { api } = useSession();
  const waiting = useWaiting(postEntriesIn);
  const feed = usePagedList(
    feedKey(kind, author_id),
    cursor => postService.list(api, { kind, author_id }, cursor),
    author_id ? {} : KEPT_OFFLINE,
  );

  const data = useMemo(
    () => feed.data?.flatMap(post => afterWaiting(post, waiting) ?? []),
    [feed.data, waiting],
  );
  return { ...feed, data };
}

/** Its data is null for a post that is unavailable. */
export function usePost(id: string): Loadable<Post | null> {
  const { api, queryClient } = useSession();
  const waiting = useWaiting(postEntriesIn);

  const { data, error, refetch } = useQuery({
    queryKey: postKey(id),
    queryFn: () => postService.find(api, id),
    initialData: () => cachedPost(queryClient, id),
    initialDataUpdatedAt: 0,
  });
  return { data: data && afterWaiting(data, waiting), error, refetch };
}

export function useVisitors(postId: string, visits: Visits): PagedList<PostVisitor> {
  const { api } = useSession();

  return usePagedList([...responsesKey(postId), visits], cursor =>
    postService.listVisitors(api, postId, visits, cursor),
  );
}
