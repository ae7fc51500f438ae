import type { Post } from '@tapri/contract';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportAction } from '@features/moderation';
import { useDialogs } from '@shared/components/Dialogs';
import { IconButton } from '@shared/components/IconButton';
import { LinkedText } from '@shared/components/LinkedText';
import { Text } from '@shared/components/Text';
import { EntryFailure } from '@shared/outbox/EntryFailure';
import { useSession } from '@shared/session/useSession';

import type { ShownComment } from '../hooks/useComments';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { AuthorLine } from './AuthorLine';

interface Props {
  comment: ShownComment;
  post: Post;
  onDelete: () => void;
}

export function CommentRow({ comment, post, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const dialogs = useDialogs();
  const reportAction = useReportAction();

  const title = t('posts.comments.menu', { name: comment.author.display_name });
  const remove = useDeleteAction('comment', onDelete);
  const report = reportAction({ target_type: 'comment', target_id: comment.id }, comment.author_id);
  const isMine = comment.author_id === memberId;
  const actions = compact([!isMine && report, (isMine || post.author_id === memberId) && remove]);

  return (
    <View className="py-2 pl-4 pr-2">
      <AuthorLine of={comment}>
        <IconButton
          icon="more-horiz"
          label={title}
          onPress={() => dialogs.showMenu({ title, actions })}
        />
      </AuthorLine>
      <View className="pl-[52px] pr-2">
        <LinkedText>{comment.body}</LinkedText>
        {comment.entry?.failure === null && (
          <Text variant="caption" color="secondary">
            {t('posts.waiting.comment')}
          </Text>
        )}
      </View>
      {comment.entry?.failure && <EntryFailure entry={comment.entry} />}
    </View>
  );
}
