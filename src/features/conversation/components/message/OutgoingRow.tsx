import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  isPicture,
  MessageFile,
  PictureFrame,
  UnsentAlbum,
  UnsentFile,
} from '@features/attachments';
import { LocalPreview } from '@features/media';
import { useMentionable, type OutgoingMessage } from '@features/messages';
import { SharedPost } from '@features/posts';
import { useCardKinds } from '@shared/cards/cardKind';
import { hasFilesToUpload } from '@shared/outbox/entry';
import { EntryFailure } from '@shared/outbox/EntryFailure';

import { useOutgoingMenu } from '../../hooks/message/useOutgoingMenu';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { MessageCard } from './MessageCard';
import { Quote } from './Quote';
import { Stamp } from './Stamp';
import { UploadProgress } from './UploadProgress';
import { Words } from './Words';

interface Props {
  outgoing: OutgoingMessage;
  /** All that waits of the album that this one begins. */
  album?: OutgoingMessage[];
}

export const OutgoingRow = memo(function OutgoingRow({ outgoing, album }: Props): ReactNode {
  const { payload, files, writtenAt, failure } = outgoing;
  const { chatId, content, original } = payload;
  const { body, card, post_id, reply_to_id } = content;
  const [file] = files;
  const uploading = (album ?? [outgoing]).filter(hasFilesToUpload);
  const openMenu = useOutgoingMenu(outgoing, album);
  const mentions = useMentionable(chatId);
  const kinds = useCardKinds();
  const isBare = Boolean(card && kinds[card.kind].isBare);
  const unsent = { file, attachmentId: content.attachment_id, forwarded: original?.attachment };

  return (
    <View>
      <Bubble
        isOwn
        holdsPicture={Boolean(album ?? file?.width) || isPicture(original?.attachment ?? null)}
        isBare={isBare}
        words={<Words body={body} mentions={mentions} />}
        stamp={<Stamp time={writtenAt} tick={failure ? 'failed' : 'pending'} />}
        onMenu={openMenu}
      >
        {original && <ForwardedLabel />}
        {reply_to_id && <Quote chatId={chatId} messageId={reply_to_id} onLongPress={openMenu} />}
        {card && <MessageCard chatId={chatId} card={card} unsent={unsent} onLongPress={openMenu} />}
        {post_id && <SharedPost id={post_id} onLongPress={openMenu} />}
        {!isBare && <WaitingFiles outgoing={outgoing} album={album} />}
        {!failure && uploading[0] && <UploadProgress current={uploading[0]} all={uploading} />}
      </Bubble>
      {failure && <EntryFailure entry={outgoing} together={album} />}
    </View>
  );
});

function WaitingFiles({ outgoing: { payload, files }, album }: Props): ReactNode {
  const forwarded = payload.original?.attachment;
  const [file] = files;

  if (album) {
    const all = album.flatMap(each => each.files[0] ?? each.payload.original?.attachment ?? []);
    return <UnsentAlbum files={all} />;
  }

  if (forwarded) {
    return (
      <View className="pointer-events-none">
        <MessageFile key={forwarded.id} file={forwarded} />
      </View>
    );
  }

  if (!file?.width) return file && <UnsentFile file={file} />;

  return (
    <PictureFrame of={file}>
      <LocalPreview file={file} />
    </PictureFrame>
  );
}
