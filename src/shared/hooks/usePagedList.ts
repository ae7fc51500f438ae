import {
  useInfiniteQuery,
  type InfiniteData,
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

/** A list that the server gives a page at a time, read as one array. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<List<Item>>,
  options?: { enabled?: boolean; gcTime?: number; meta?: QueryMeta },
): PagedList<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next_cursor,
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
