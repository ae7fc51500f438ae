import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';
import { useEffect } from 'react';

import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { changePost } from '../store/postCache';

/** Tells the author, once, that their post has been on the member's screen. */
export function useRecordView({ id, author_id, viewed }: Post, isShowing: boolean): void {
  const { api, queryClient, memberId } = useSession();
  const isDue = isShowing && !viewed && author_id !== memberId;

  const { mutate: record } = useMutation({
    mutationFn: (postId: string) => postService.recordView(api, postId),
    onSuccess: (_result, postId) =>
      changePost(queryClient, postId, post => ({ ...post, viewed: true })),
  });

  useEffect(() => {
    if (isDue) record(id);
  }, [isDue, id, record]);
}
