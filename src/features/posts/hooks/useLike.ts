import type { Post } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import { LIKE } from '../store/kinds';

export function useLike(post: Post): (liked: boolean) => void {
  const { outbox } = useSession();

  return liked => {
    if (liked !== post.liked) outbox.add(LIKE, { postId: post.id, liked });
  };
}
