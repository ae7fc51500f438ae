import type { QueryClient } from '@tanstack/react-query';
import type { Post, PostKind } from '@tapri/contract';
import { uniqBy } from 'es-toolkit';

import { itemsIn, withChanged, type Pages } from '@shared/hooks/usePagedList';

export const POSTS_KEY = ['posts'];
export const FEEDS_KEY = [...POSTS_KEY, 'feed'];
const SINGLE_POSTS_KEY = [...POSTS_KEY, 'one'];
export const CLOSE_FRIENDS_KEY = [...POSTS_KEY, 'close friends'];

export function feedKey(kind: PostKind, authorId = 'everyone'): string[] {
  return [...FEEDS_KEY, kind, authorId];
}

export function postKey(id: string): string[] {
  return [...SINGLE_POSTS_KEY, id];
}

/** Under this key are a post's comments, likes and views. */
export function responsesKey(id: string): string[] {
  return [...POSTS_KEY, 'responses', id];
}

export function commentsKey(id: string): string[] {
  return [...responsesKey(id), 'comments'];
}

export function cachedPosts(cache: QueryClient): Post[] {
  const alone = cache
    .getQueriesData<Post | null>({ queryKey: SINGLE_POSTS_KEY })
    .flatMap(([, post]) => post ?? []);
  const inFeeds = cache
    .getQueriesData<Pages<Post>>({ queryKey: FEEDS_KEY })
    .flatMap(([, pages]) => (pages ? itemsIn(pages) : []));

  return uniqBy([...alone, ...inFeeds], post => post.id);
}

export function cachedPost(cache: QueryClient, id: string): Post | undefined {
  return cachedPosts(cache).find(post => post.id === id);
}

/** Changes a post wherever it is shown, or removes it if `change` gives null. */
export function changePost(
  cache: QueryClient,
  id: string,
  change: (post: Post) => Post | null,
): void {
  cache.setQueryData<Post | null>(postKey(id), post => post && change(post));
  cache.setQueriesData<Pages<Post>>(
    { queryKey: FEEDS_KEY },
    pages => pages && withChanged(pages, id, change),
  );
}
