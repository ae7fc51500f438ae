import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { changePost } from '../store/postCache';

interface Like {
  id: string;
  liked: boolean;
}

export function useLike(post: Post): (liked: boolean) => void {
  const { api, queryClient } = useSession();
  const toast = useToast();

  function show({ id, liked }: Like): void {
    changePost(queryClient, id, before => ({
      ...before,
      liked,
      like_count: before.like_count - Number(before.liked) + Number(liked),
    }));
  }

  const { mutate } = useMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'likes' },
    mutationFn: ({ id, liked }: Like) => postService.setLiked(api, id, liked),
    onMutate: show,
    onError(error, { id, liked }) {
      show({ id, liked: !liked });
      toast.showError(error);
    },
  });

  return liked => {
    if (liked !== post.liked) mutate({ id: post.id, liked });
  };
}
