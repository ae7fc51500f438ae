import type { ReactNode } from 'react';

import { codeOf } from '../services/apiError';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** A query's data, however old, unless it is known to be gone. Otherwise, loading or failure. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const isGone = codeOf(query.error) === 'not_found';

  if (query.data !== undefined && !isGone) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;

  return <Skeleton shape={skeleton} />;
}
