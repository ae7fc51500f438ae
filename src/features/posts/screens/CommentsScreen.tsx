import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tapri/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { CommentBox } from '../components/CommentBox';
import { CommentRow } from '../components/CommentRow';
import { PostHeading } from '../components/PostHeading';
import { WithPost } from '../components/WithPost';
import { useComments, type ShownComment } from '../hooks/useComments';

export function CommentsScreen({ route }: ScreenProps<'Comments'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <Header title={t('posts.comments.title')} />
      <WithPost id={route.params.postId}>{post => <Thread post={post} />}</WithPost>
    </Screen>
  );
}

function Thread({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const comments = useComments(post.id);
  const view = useRef<FlashListRef<ShownComment>>(null);

  function add(body: string, replyToId?: string): void {
    comments.add(body, replyToId);
    if (!replyToId) view.current?.scrollToTop();
  }

  return (
    <>
      <PagedListView
        ref={view}
        list={comments.list}
        ListHeaderComponent={<PostHeading post={post} />}
        renderItem={({ item }) => <CommentRow {...item} postAuthorId={post.author_id} />}
        empty={
          <EmptyState
            icon="chat-bubble-outline"
            title={t('posts.comments.empty')}
            hint={t('posts.comments.hint')}
          />
        }
      />
      <CommentBox post={post} comments={comments.list.data ?? []} onSend={add} />
    </>
  );
}
