import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportAction } from '@features/moderation';
import { useDialogs } from '@shared/components/Dialogs';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { useNameText } from '@shared/i18n/useNameText';
import { EntryFailure } from '@shared/outbox/EntryFailure';
import { useSession } from '@shared/session/useSession';

import { useRemoveComment, type ShownComment } from '../hooks/useComments';
import { useDeleteAction } from '../hooks/useDeleteAction';
import { AuthorLine } from './AuthorLine';
import { FoldedText } from './FoldedText';

interface Props extends ShownComment {
  postAuthorId: string;
}

export const CommentRow = memo(function CommentRow({ postAuthorId, ...comment }: Props): ReactNode {
  const { t } = useTranslation();
  const nameText = useNameText();
  const { memberId, drafts } = useSession();
  const dialogs = useDialogs();
  const reportAction = useReportAction();

  const name = nameText(comment.author.display_name);
  const title = t('posts.comments.menu', { name });
  const remove = useDeleteAction('comment', useRemoveComment(comment));
  const report = reportAction({ target_type: 'comment', target_id: comment.id }, comment.author_id);
  const isMine = comment.author_id === memberId;
  const actions = compact([!isMine && report, (isMine || postAuthorId === memberId) && remove]);

  return (
    <View className={clsx('py-2 pr-2', comment.isNested ? 'pl-12' : 'pl-4')}>
      <AuthorLine of={comment}>
        {!comment.entry && (
          <IconButton
            icon="reply"
            label={t('posts.comments.reply', { name })}
            onPress={() => drafts.change(comment.post_id, { replyToId: comment.id })}
          />
        )}
        <IconButton
          icon="more-horiz"
          label={title}
          onPress={() => dialogs.showMenu({ title, actions })}
        />
      </AuthorLine>
      <View className="pl-[52px] pr-2">
        {comment.reply_to && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {t('posts.comments.inReplyTo', { name: nameText(comment.reply_to.author_name) })}
          </Text>
        )}
        <FoldedText mentions={comment.mentions}>{comment.body}</FoldedText>
        {comment.entry?.failure === null && (
          <Text variant="caption" color="secondary">
            {t('posts.waiting.comment')}
          </Text>
        )}
      </View>
      {comment.entry?.failure && <EntryFailure entry={comment.entry} />}
    </View>
  );
});
