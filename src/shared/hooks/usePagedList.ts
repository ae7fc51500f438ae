import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import type { List } from '@tapri/contract';

/** How the query cache holds a paged list. */
export type Pages<Item> = InfiniteData<List<Item>>;

export interface PagedList<Item> {
  data: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  loadMore: () => void;
  hasMore: boolean;
  isFetching: boolean;
}

interface PagedQuery<Item> {
  queryKey: QueryKey;
  queryFn: (page: { pageParam: string | null }) => Promise<List<Item>>;
  initialPageParam: string | null;
  getNextPageParam: (page: List<Item>) => string | null;
}

export function pagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<Item>>,
): PagedQuery<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
  };
}

/** A list that the server gives a page at a time, read as one array. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<Item>>,
  options?: { enabled?: boolean; gcTime?: number; meta?: QueryMeta },
): PagedList<Item> {
  const query = useInfiniteQuery({
    ...options,
    ...pagedQuery(queryKey, fetchPage),
    select: itemsIn<Item>,
    refetchOnMount: 'always',
  });

  return {
    data: query.data,
    error: query.error,
    refetch: query.refetch,
    loadMore: () => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
  };
}

export function itemsIn<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap(page => page.items);
}

/** The pages with one item changed, or without it if `change` gives null. */
export function withChanged<Item extends { id: string }>(
  data: Pages<Item>,
  id: string,
  change: (item: Item) => Item | null,
): Pages<Item> {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.flatMap(item => (item.id === id ? (change(item) ?? []) : item)),
  }));

  return { ...data, pages };
}

/** Puts a new item at the top of a cached list. A list that has not loaded yet is fetched instead. */
export async function putFirst<Item extends { id: string }>(
  cache: QueryClient,
  queryKey: QueryKey,
  item: Item,
): Promise<void> {
  const list = { queryKey, exact: true };
  // An answer that is on its way may be from before the item.
  const wasFetching = cache.isFetching(list) > 0;
  await cache.cancelQueries(list);

  const held = cache.setQueryData<Pages<Item>>(queryKey, data => {
    if (!data) return undefined;

    const pages = withChanged(data, item.id, () => null).pages.map((page, index) =>
      index === 0 ? { ...page, items: [item, ...page.items] } : page,
    );
    return { ...data, pages };
  });
  if (wasFetching || !held) void cache.invalidateQueries(list);
}
