import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '@features/moderation';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { postService } from '../services/postService';
import { changePost, POSTS_KEY } from '../store/postCache';
import { useDeleteAction } from './useDeleteAction';

/** Opens a post's menu: Edit and Delete for its author, and Report for anyone else. */
export function usePostMenu(post: Post, onDelete?: () => void): () => void {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const reportAction = useReportAction();
  const deletePost = useDeletePost();

  const remove = useDeleteAction(post.kind, () => {
    onDelete?.();
    deletePost(post);
  });
  const report = reportAction({ target_type: 'post', target_id: post.id }, post.author_id);
  const edit: MenuAction = {
    label: t('posts.edit'),
    icon: 'edit',
    onPress: () => navigation.navigate('EditPost', { postId: post.id }),
  };
  const likes: MenuAction = {
    label: t('posts.likes.open'),
    icon: 'favorite-border',
    onPress: () => navigation.navigate('Visitors', { postId: post.id, visits: 'likes' }),
  };
  const isMine = post.author_id === memberId;
  const isLasting = post.kind !== 'update';

  return () =>
    dialogs.showMenu({
      title: t(`posts.kinds.${post.kind}`),
      actions: compact([isLasting && likes, isLasting && isMine && edit, isMine ? remove : report]),
    });
}

function useDeletePost(): (post: Post) => void {
  const { api, queryClient } = useSession();
  const { files } = useDevice();
  const toast = useToast();

  return useMutation({
    mutationFn: ({ id }: Post) => postService.delete(api, id),
    onMutate({ id }) {
      const before = queryClient.getQueriesData({ queryKey: POSTS_KEY });

      changePost(queryClient, id, () => null);
      return before;
    },
    onError(error, _post, before = []) {
      for (const [key, data] of before) queryClient.setQueryData(key, data);
      toast.showError(error);
    },
    onSuccess: (_result, { media }) => media.forEach(file => void files.forgetDownloads(file.id)),
  }).mutate;
}
