import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocalPreview } from '@features/media';
import { SharedPost } from '@features/posts';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { LinkedText } from '@shared/components/LinkedText';
import { ProgressBar } from '@shared/components/ProgressBar';
import { Text } from '@shared/components/Text';
import { useErrorText } from '@shared/i18n/useErrorText';

import { useChatEngine, useChatState } from '../../hooks/useChatEngine';
import type { OutgoingMessage } from '../../store/outgoing';
import { MessageCard } from '../cards/MessageCard';
import { isPicture, MessageFile } from '../files/MessageFile';
import { PictureFrame } from '../files/PictureFrame';
import { UnsentFile } from '../files/UnsentFile';
import { Bubble } from './Bubble';
import { ForwardedLabel } from './ForwardedLabel';
import { Quote } from './Quote';
import { Stamp } from './Stamp';

interface Props {
  outgoing: OutgoingMessage;
}

export const OutgoingRow = memo(function OutgoingRow({ outgoing }: Props): ReactNode {
  const { chatId, content, file, original, writtenAt, failure } = outgoing;
  const holdsPicture = Boolean(file?.width) || isPicture(original?.attachment ?? null);

  return (
    <View>
      <Bubble
        isOwn
        holdsPicture={holdsPicture}
        words={content.body ? <LinkedText>{content.body}</LinkedText> : null}
        stamp={<Stamp time={writtenAt} tick={failure ? 'failed' : 'pending'} />}
      >
        {original && <ForwardedLabel />}
        {original?.attachment && (
          <View className="pointer-events-none">
            <MessageFile key={original.attachment.id} file={original.attachment} />
          </View>
        )}
        {content.reply_to_id && <Quote chatId={chatId} messageId={content.reply_to_id} />}
        {content.card && <MessageCard chatId={chatId} card={content.card} />}
        {content.post_id && <SharedPost id={content.post_id} />}
        {file && holdsPicture && (
          <PictureFrame of={file}>
            <LocalPreview file={file} />
          </PictureFrame>
        )}
        {file && !holdsPicture && <UnsentFile file={file} />}
        {file && !failure && !content.attachment_id && <UploadProgress outgoing={outgoing} />}
      </Bubble>
      {failure && <Failure outgoing={outgoing} />}
    </View>
  );
});

function UploadProgress({ outgoing }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatEngine();
  const share = useChatState(state => state.uploads[outgoing.id] ?? 0);

  return (
    <View className="min-w-44 flex-row items-center pl-2">
      <View className="flex-1">
        <ProgressBar share={share} label={t('chats.uploading')} />
      </View>
      <IconButton
        icon="close"
        label={t('chats.cancelUpload')}
        onPress={() => outbox.discard(outgoing)}
      />
    </View>
  );
}

function Failure({ outgoing }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useChatEngine();
  const errorText = useErrorText();

  return (
    <View className="items-end gap-2 px-4 pb-2">
      <Text role="alert" variant="caption" color="danger">
        {errorText(outgoing.failure)}
      </Text>
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="secondary"
          label={t('chats.delete')}
          onPress={() => outbox.discard(outgoing)}
        />
        <Button size="small" label={t('common.retry')} onPress={() => outbox.retry(outgoing)} />
      </View>
    </View>
  );
}
