import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useSendTo } from '@features/messages';
import { ReplyBox } from '@features/posts';
import { EmojiButton } from '@shared/components/EmojiButton';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '🔥', '👏'];

interface Props {
  update: Post;
  onWriting: (isWriting: boolean) => void;
}

/** Words or a quick reaction. Either goes to the author's chat, and points at the Update. */
export function UpdateReply({ update, onWriting }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { socket } = useSession();
  const sendTo = useSendTo();
  const [text, setText] = useState('');

  const reply = useMutation({
    mutationFn: (body: string) =>
      sendTo([{ friendId: update.author_id }], { content: { post_id: update.id, body } }),
    onSuccess: () => toast.show(t(socket.isConnected() ? 'updates.replied' : 'updates.replyWaits')),
    onError: error => toast.showError(error),
  });

  /** The words stay until they are in the outbox, and so does whatever was typed meanwhile. */
  function finishWriting(sent: string): void {
    setText(typed => typed.replace(sent, '').trimStart());
    Keyboard.dismiss();
    onWriting(false);
  }

  return (
    <>
      <View role="group" aria-label={t('updates.react')} className="-mb-2 flex-row justify-around">
        {QUICK_REACTIONS.map(emoji => (
          <EmojiButton key={emoji} emoji={emoji} onPress={() => reply.mutate(emoji)} />
        ))}
      </View>
      <ReplyBox
        label={t('updates.reply')}
        value={text}
        isSending={reply.isPending}
        onChangeText={setText}
        onFocus={() => onWriting(true)}
        onSend={body => reply.mutate(body, { onSuccess: () => finishWriting(text) })}
      />
    </>
  );
}
