import type { Message } from '@tapri/contract';
import { memo, type ReactNode } from 'react';

import { Album, isPicture, MessageFile } from '@features/attachments';
import {
  isShowable,
  MemberAvatar,
  SummaryLine,
  tickOf,
  useChatState,
  useIsEditWaiting,
  useIsStarred,
  useMentions,
  useSummary,
} from '@features/messages';
import { SharedPost } from '@features/posts';
import { Reactions } from '@features/reactions';
import { useCardKinds } from '@shared/cards/cardKind';
import { useSession } from '@shared/session/useSession';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { useMessageMenu } from '../../hooks/message/useMessageMenu';
import type { SenderMarks } from '../../store/rows';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { MessageCard } from './MessageCard';
import { Quote } from './Quote';
import { SenderName } from './SenderName';
import { Stamp } from './Stamp';
import { SwipeToReply } from './SwipeToReply';
import { Words } from './Words';

interface Props extends SenderMarks {
  message: Message;
  /** All the messages of the album that this one begins. */
  album?: Message[];
}

export const MessageRow = memo(function MessageRow({
  message,
  album,
  isIndented,
  showsName,
  showsAvatar,
}: Props): ReactNode {
  const { conversation_id: chatId, reply_to_id, post_id, card, attachment, body } = message;
  const { replyTo } = useConversationControls();
  const isOwn = message.sender_id === useSession().memberId;
  const isWhole = isShowable(message);
  const isStarred = useIsStarred(message.id) && isWhole;
  const openMenu = useMessageMenu(message, isStarred, album);
  const mentions = useMentions(chatId, message.mentions);
  const kinds = useCardKinds();
  const isBare = card && kinds[card.kind].isBare;
  const isEditWaiting = useIsEditWaiting(message.id);
  const tick = useChatState(({ chats }) =>
    isOwn && isWhole ? tickOf(album?.at(-1) ?? message, chats[chatId]?.members ?? []) : null,
  );

  return (
    <SwipeToReply isEnabled={isWhole} onReply={() => replyTo(message.id)}>
      <Bubble
        isOwn={isOwn}
        holdsPicture={isPicture(attachment)}
        isBare={isBare}
        isIndented={isIndented}
        avatar={
          showsAvatar && <MemberAvatar chatId={chatId} profileId={message.sender_id} size="tiny" />
        }
        words={
          isWhole ? <Words body={body} mentions={mentions} /> : <Placeholder message={message} />
        }
        stamp={
          <Stamp
            time={message.sent_at}
            tick={isEditWaiting ? 'pending' : tick}
            isEdited={message.edited_at !== null}
            isStarred={isStarred}
          />
        }
        reactions={message.responses && <Reactions key={message.id} message={message} />}
        onMenu={openMenu}
      >
        {showsName && <SenderName message={message} className="px-2 pb-0.5 pt-1" />}
        {message.forwarded && <ForwardedLabel />}
        {reply_to_id && <Quote chatId={chatId} messageId={reply_to_id} onLongPress={openMenu} />}
        {card && (
          <MessageCard chatId={chatId} card={card} message={message} onLongPress={openMenu} />
        )}
        {post_id && <SharedPost id={post_id} onLongPress={openMenu} />}
        {album && (
          <Album files={album.flatMap(each => each.attachment ?? [])} onLongPress={openMenu} />
        )}
        {attachment && !album && !isBare && (
          <MessageFile key={attachment.id} file={attachment} onLongPress={openMenu} />
        )}
      </Bubble>
    </SwipeToReply>
  );
});

function Placeholder({ message }: { message: Message }): ReactNode {
  return <SummaryLine {...useSummary(message)} lines={2} />;
}
