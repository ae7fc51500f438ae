import type { Message } from '@tapri/contract';
import { memo, type ReactNode } from 'react';

import { Album, isPicture, MessageFile } from '@features/attachments';
import {
  isShowable,
  SummaryLine,
  tickOf,
  useChatState,
  useIsStarred,
  useSummary,
} from '@features/messages';
import { SharedPost } from '@features/posts';
import { LinkedText } from '@shared/components/LinkedText';
import { useSession } from '@shared/session/useSession';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useMessageMenu } from '../../hooks/message/useMessageMenu';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { MessageCard } from './MessageCard';
import { Quote } from './Quote';
import { Reactions } from './Reactions';
import { SenderName } from './SenderName';
import { Stamp } from './Stamp';
import { SwipeToReply } from './SwipeToReply';

interface Props {
  message: Message;
  /** All the messages of the album that this one begins. */
  album?: Message[];
  showsSender: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  album,
  showsSender,
}: Props): ReactNode {
  const { conversation_id: chatId, reply_to_id, post_id, card, attachment, body } = message;
  const { replyTo } = useConversationControls();
  const isOwn = message.sender_id === useSession().memberId;
  const isWhole = isShowable(message);
  const isStarred = useIsStarred(message.id) && isWhole;
  const openMenu = useMessageMenu(message, isStarred, album);
  const tick = useChatState(({ chats }) =>
    isOwn && isWhole ? tickOf(album?.at(-1) ?? message, chats[chatId]?.members ?? []) : null,
  );

  return (
    <SwipeToReply isEnabled={isWhole} onReply={() => replyTo(message.id)}>
      <Bubble
        isOwn={isOwn}
        holdsPicture={isPicture(attachment)}
        words={
          isWhole ? (
            body !== null && <LinkedText>{body}</LinkedText>
          ) : (
            <Placeholder message={message} />
          )
        }
        stamp={
          <Stamp
            time={message.sent_at}
            tick={tick}
            isEdited={message.edited_at !== null}
            isStarred={isStarred}
          />
        }
        reactions={message.responses && <Reactions key={message.id} message={message} />}
        onMenu={openMenu}
      >
        {showsSender && <SenderName message={message} className="px-2 pb-0.5 pt-1" />}
        {message.forwarded && <ForwardedLabel />}
        {reply_to_id && <Quote chatId={chatId} messageId={reply_to_id} onLongPress={openMenu} />}
        {card && (
          <MessageCard chatId={chatId} card={card} message={message} onLongPress={openMenu} />
        )}
        {post_id && <SharedPost id={post_id} onLongPress={openMenu} />}
        {album && (
          <Album files={album.flatMap(each => each.attachment ?? [])} onLongPress={openMenu} />
        )}
        {attachment && !album && (
          <MessageFile key={attachment.id} file={attachment} onLongPress={openMenu} />
        )}
      </Bubble>
    </SwipeToReply>
  );
});

function Placeholder({ message }: { message: Message }): ReactNode {
  return <SummaryLine {...useSummary(message)} lines={2} />;
}
