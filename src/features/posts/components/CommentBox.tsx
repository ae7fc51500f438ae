import type { Comment, Post } from '@tapri/contract';
import { uniqBy } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useCircle } from '@features/friends';
import { Footer } from '@shared/components/Footer';
import { IconButton } from '@shared/components/IconButton';
import { MentionSuggestions } from '@shared/components/MentionSuggestions';
import { Text } from '@shared/components/Text';
import { useNameText } from '@shared/i18n/useNameText';
import { useSession } from '@shared/session/useSession';

import { ReplyBox } from './ReplyBox';

interface Props {
  post: Post;
  comments: Comment[];
  onSend: (body: string, replyToId?: string) => void;
}

/** Its words, and the comment that they answer, are the post's draft until they are sent. */
export function CommentBox({ post, comments, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const nameText = useNameText();
  const { drafts, memberId } = useSession();
  const { text = '', replyToId } = useStore(drafts.store, all => all[post.id]) ?? {};
  const friends = useCircle('friend').data ?? [];
  const input = useRef<TextInput>(null);
  const [caret, setCaret] = useState<number>();

  const answered = comments.find(comment => comment.id === replyToId);
  const everyone = [post.author, ...comments.map(comment => comment.author), ...friends];
  const people = uniqBy(everyone, person => person.id).filter(({ id }) => id !== memberId);

  useEffect(() => {
    if (replyToId) input.current?.focus();
  }, [replyToId]);

  function type(typed: string): void {
    drafts.change(post.id, { text: typed });
  }

  function send(body: string): void {
    onSend(body, replyToId);
    drafts.remove(post.id);
  }

  return (
    <Footer>
      <MentionSuggestions
        people={people}
        text={text}
        caret={caret ?? text.length}
        onChangeText={type}
      />
      {answered && (
        <View className="-my-2 flex-row items-center pl-5 pr-1">
          <Text variant="label" color="accent" numberOfLines={1} className="flex-1">
            {t('posts.comments.replyingTo', { name: nameText(answered.author.display_name) })}
          </Text>
          <IconButton
            icon="close"
            label={t('posts.comments.cancelReply')}
            onPress={() => drafts.change(post.id, { replyToId: undefined })}
          />
        </View>
      )}
      <ReplyBox
        ref={input}
        label={t('posts.comments.add')}
        value={text}
        onChangeText={type}
        onSelectionChange={event => setCaret(event.nativeEvent.selection.end)}
        onSend={send}
      />
    </Footer>
  );
}
