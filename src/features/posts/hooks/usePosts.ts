import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Post, PostKind, PostVisitor } from '@tapri/contract';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { postService, type Visits } from '../services/postService';
import { cachedPost, FEEDS_KEY, postKey, responsesKey } from '../store/postCache';

/** The posts of the member and their friends, or those of one author. */
export function useFeed(kind: PostKind, author_id?: string): PagedList<Post> {
  const { api } = useSession();

  return usePagedList([...FEEDS_KEY, kind, author_id], cursor =>
    postService.list(api, { kind, author_id }, cursor),
  );
}

/** Its data is null for a post that is unavailable. */
export function usePost(id: string): UseQueryResult<Post | null> {
  const { api, queryClient } = useSession();

  return useQuery({
    queryKey: postKey(id),
    queryFn: () => postService.find(api, id),
    initialData: () => cachedPost(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

export function useVisitors(postId: string, visits: Visits): PagedList<PostVisitor> {
  const { api } = useSession();

  return usePagedList([...responsesKey(postId), visits], cursor =>
    postService.listVisitors(api, postId, visits, cursor),
  );
}
