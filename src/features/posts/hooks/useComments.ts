import type { Comment } from '@tapri/contract';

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
  const { api } = useSession();
  const syncPost = useSyncPost();
  const queryKey = [...responsesKey(postId), 'comments'];

  const list = usePagedList(queryKey, cursor => commentService.list(api, postId, cursor));

  const { mutate: remove } = useOptimisticMutation<Pages<Comment>, string>({
    queryKey,
    mutationFn: id => commentService.delete(api, id).then(() => syncPost(postId)),
    predict: (pages, id) => withChanged(pages, id, () => null),
  });

  return {
    list,
    add: body => commentService.add(api, postId, body).then(() => syncPost(postId)),
    remove,
  };
}
