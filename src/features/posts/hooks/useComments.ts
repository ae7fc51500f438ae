import type { Comment } from '@tapri/contract';
import { useState } from 'react';
import { v4 as newId, v5 as derivedId } from 'uuid';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { usePagedList, withChanged, type PagedList, type Pages } from '@shared/hooks/usePagedList';
import { useSession } from '@shared/session/useSession';

import { commentService } from '../services/commentService';
import { responsesKey } from '../store/postCache';
import { useSyncPost } from './useSyncPost';

interface Comments {
  list: PagedList<Comment>;
  add: (body: string) => Promise<void>;
  remove: (id: string) => void;
}

export function useComments(postId: string): Comments {
  const { api, queryClient } = useSession();
  const syncPost = useSyncPost();
  const [draftId, setDraftId] = useState(() => newId());
  const queryKey = [...responsesKey(postId), 'comments'];

  const list = usePagedList(queryKey, cursor => commentService.list(api, postId, cursor));

  const { mutate: remove } = useOptimisticMutation<Pages<Comment>, string>({
    queryKey,
    mutationFn: id => commentService.delete(api, id).then(() => syncPost(postId)),
    predict: (pages, id) => withChanged(pages, id, () => null),
  });

  async function add(body: string): Promise<void> {
    // Sending the same words again repeats the id, so a lost answer makes no second comment.
    const client_id = derivedId(body, draftId);
    const comment = await commentService.add(api, postId, { body, client_id });

    setDraftId(newId());
    queryClient.setQueryData<Pages<Comment>>(queryKey, held => held && withNewest(held, comment));
    syncPost(postId);
  }

  return { list, add, remove };
}

function withNewest(held: Pages<Comment>, comment: Comment): Pages<Comment> {
  const pages = withChanged(held, comment.id, () => null).pages.map((page, index) =>
    index === 0 ? { ...page, items: [comment, ...page.items] } : page,
  );

  return { ...held, pages };
}
