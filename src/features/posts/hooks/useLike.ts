import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';

import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { changePost } from '../store/postCache';
import { useSyncPost } from './useSyncPost';

interface Like {
  id: string;
  liked: boolean;
}

export function useLike(post: Post): (liked: boolean) => void {
  const { api, queryClient } = useSession();
  const syncPost = useSyncPost();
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
      // After a lost answer, or several taps, only the server knows how it ended.
      syncPost(id);
    },
  });

  return liked => {
    if (liked !== post.liked) mutate({ id: post.id, liked });
  };
}
