import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';

import { QueryView } from '@shared/components/QueryView';

import { usePost } from '../hooks/usePosts';
import { Unavailable } from './Unavailable';

interface Props {
  id: string;
  children: (post: Post) => ReactNode;
}

/** Shows its children for as long as the member may see the post. */
export function WithPost({ id, children }: Props): ReactNode {
  const query = usePost(id);

  return (
    <QueryView query={query} skeleton="rows">
      {post => (post ? children(post) : <Unavailable />)}
    </QueryView>
  );
}
