import type { Post } from '@tapri/contract';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useReportAction } from '@features/moderation';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { POST_DELETION } from '../store/kinds';
import { useDeleteAction } from './useDeleteAction';

/** Opens a post's menu: Edit and Delete for its author, and Report for anyone else. */
export function usePostMenu(post: Post, onDelete?: () => void): () => void {
  const { t } = useTranslation();
  const { memberId, outbox } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const reportAction = useReportAction();

  const remove = useDeleteAction(post.kind, () => {
    onDelete?.();
    outbox.add(POST_DELETION, { postId: post.id });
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
