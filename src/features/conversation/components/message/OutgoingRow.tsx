import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isPicture, MessageFile, PictureFrame, UnsentFile } from '@features/attachments';
import { LocalPreview } from '@features/media';
import type { OutgoingMessage } from '@features/messages';
import { SharedPost } from '@features/posts';
import { IconButton } from '@shared/components/IconButton';
import { LinkedText } from '@shared/components/LinkedText';
import { ProgressBar } from '@shared/components/ProgressBar';
import { hasFilesToUpload } from '@shared/outbox/entry';
import { EntryFailure } from '@shared/outbox/EntryFailure';
import { useUploadedShare } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { useOutgoingMenu } from '../../hooks/message/useOutgoingMenu';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { MessageCard } from './MessageCard';
import { Quote } from './Quote';
import { Stamp } from './Stamp';

interface Props {
  outgoing: OutgoingMessage;
}

export const OutgoingRow = memo(function OutgoingRow({ outgoing }: Props): ReactNode {
  const { payload, files, writtenAt, failure } = outgoing;
  const { chatId, content, original } = payload;
  const [file] = files;
  const openMenu = useOutgoingMenu(outgoing);
  const holdsPicture = Boolean(file?.width) || isPicture(original?.attachment ?? null);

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
        {original?.attachment && (
          <View className="pointer-events-none">
            <MessageFile key={original.attachment.id} file={original.attachment} />
          </View>
        )}
        {content.reply_to_id && (
          <Quote chatId={chatId} messageId={content.reply_to_id} onLongPress={openMenu} />
        )}
        {content.card && <MessageCard chatId={chatId} card={content.card} onLongPress={openMenu} />}
        {content.post_id && <SharedPost id={content.post_id} onLongPress={openMenu} />}
        {file && holdsPicture && (
          <PictureFrame of={file}>
            <LocalPreview file={file} />
          </PictureFrame>
        )}
        {file && !holdsPicture && <UnsentFile file={file} />}
        {!failure && hasFilesToUpload(outgoing) && <UploadProgress outgoing={outgoing} />}
      </Bubble>
      {failure && <EntryFailure entry={outgoing} />}
    </View>
  );
});

function UploadProgress({ outgoing }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const share = useUploadedShare(outgoing);

  return (
    <View className="min-w-44 flex-row items-center pl-2">
      <View className="flex-1">
        <ProgressBar share={share} label={t('conversation.uploading')} />
      </View>
      <IconButton
        icon="close"
        label={t('conversation.cancelUpload')}
        onPress={() => outbox.discard(outgoing.id)}
      />
    </View>
  );
}
