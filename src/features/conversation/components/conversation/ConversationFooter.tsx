import type { ReactNode } from 'react';

import { FriendshipButtons } from '@features/friends';
import { useWhyClosed, type Chat } from '@features/messages';
import { Footer } from '@shared/components/Footer';
import { Text } from '@shared/components/Text';

import { useReplyToId } from '../../hooks/composer/useDraft';
import { useConversationControls, type Editing } from '../../hooks/conversation/useConversation';
import { Composer } from '../composer/Composer';
import { Editor } from '../composer/Editor';
import { TargetBar } from '../composer/TargetBar';
import { Quote } from '../message/Quote';

/** The composer, unless the other person is blocked or has deleted their account. */
export function ConversationFooter({
  chat,
  editing,
}: {
  chat: Chat;
  editing: Editing | null;
}): ReactNode {
  const whyClosed = useWhyClosed(chat);
  const { replyTo } = useConversationControls();
  const replyToId = useReplyToId(chat.id);

  if (whyClosed) {
    return (
      <Footer>
        <Text color="secondary" className="text-center">
          {whyClosed.text}
        </Text>
        {whyClosed.blocked && <FriendshipButtons profile={whyClosed.blocked} size="medium" />}
      </Footer>
    );
  }

  return (
    <Footer>
      {replyToId !== undefined && !editing && (
        <TargetBar mode="reply" onCancel={() => replyTo(undefined)}>
          <Quote chatId={chat.id} messageId={replyToId} />
        </TargetBar>
      )}
      {editing && <Editor key={editing.id} chatId={chat.id} editing={editing} />}
      {/* It stays mounted under an edit, so that a voice note in the making is not lost. */}
      <Composer chatId={chat.id} replyToId={replyToId} isHidden={editing !== null} />
    </Footer>
  );
}
