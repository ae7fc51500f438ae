import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** A query's data if there is any, however old, and otherwise its loading or failed state. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;

  return <Skeleton shape={skeleton} />;
}
