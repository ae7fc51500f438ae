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
import type { OutgoingMessage } from '@features/messages';
import { SharedPost } from '@features/posts';
import { LinkedText } from '@shared/components/LinkedText';
import { hasFilesToUpload } from '@shared/outbox/entry';
import { EntryFailure } from '@shared/outbox/EntryFailure';

import { useOutgoingMenu } from '../../hooks/message/useOutgoingMenu';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { MessageCard } from './MessageCard';
import { Quote } from './Quote';
import { Stamp } from './Stamp';
import { UploadProgress } from './UploadProgress';

interface Props {
  outgoing: OutgoingMessage;
  /** All that waits of the album that this one begins. */
  album?: OutgoingMessage[];
}

export const OutgoingRow = memo(function OutgoingRow({ outgoing, album }: Props): ReactNode {
  const { payload, files, writtenAt, failure } = outgoing;
  const { chatId, content, original } = payload;
  const [file] = files;
  const uploading = (album ?? [outgoing]).filter(hasFilesToUpload);
  const openMenu = useOutgoingMenu(outgoing, album);
  const holdsPicture = Boolean(album ?? file?.width) || isPicture(original?.attachment ?? null);

  return (
    <View>
      <Bubble
        isOwn
        holdsPicture={holdsPicture}
        words={content.body ? <LinkedText>{content.body}</LinkedText> : null}
        stamp={<Stamp time={writtenAt} tick={failure ? 'failed' : 'pending'} />}
        onMenu={openMenu}
      >
        {original && <ForwardedLabel />}
        {!album && original?.attachment && (
          <View className="pointer-events-none">
            <MessageFile key={original.attachment.id} file={original.attachment} />
          </View>
        )}
        {content.reply_to_id && (
          <Quote chatId={chatId} messageId={content.reply_to_id} onLongPress={openMenu} />
        )}
        {content.card && <MessageCard chatId={chatId} card={content.card} onLongPress={openMenu} />}
        {content.post_id && <SharedPost id={content.post_id} onLongPress={openMenu} />}
        {album && (
          <UnsentAlbum
            files={album.flatMap(each => each.files[0] ?? each.payload.original?.attachment ?? [])}
          />
        )}
        {!album && file && holdsPicture && (
          <PictureFrame of={file}>
            <LocalPreview file={file} />
          </PictureFrame>
        )}
        {file && !holdsPicture && <UnsentFile file={file} />}
        {!failure && uploading[0] && <UploadProgress current={uploading[0]} all={uploading} />}
      </Bubble>
      {failure && <EntryFailure entry={outgoing} together={album} />}
    </View>
  );
});
