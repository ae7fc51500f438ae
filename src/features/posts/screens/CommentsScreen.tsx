import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tapri/contract';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { PagedListView } from '@shared/components/PagedListView';
import { Screen } from '@shared/components/Screen';
import type { ScreenProps } from '@shared/navigation/routes';

import { CommentRow } from '../components/CommentRow';
import { ReplyBox } from '../components/ReplyBox';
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

  function add(body: string): void {
    comments.add(body);
    view.current?.scrollToTop();
  }

  return (
    <>
      <PagedListView
        ref={view}
        list={comments.list}
        renderItem={({ item }) => (
          <CommentRow comment={item} post={post} onDelete={() => comments.remove(item)} />
        )}
        empty={
          <EmptyState
            icon="chat-bubble-outline"
            title={t('posts.comments.empty')}
            hint={t('posts.comments.hint')}
          />
        }
      />
      <Footer>
        <ReplyBox label={t('posts.comments.add')} onSend={add} />
      </Footer>
    </>
  );
}
