import { useMutation } from '@tanstack/react-query';
import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useSendTo } from '@features/messages';
import { ReplyBox } from '@features/posts';
import { EmojiButton } from '@shared/components/EmojiButton';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

const QUICK_REACTIONS = ['❤️', '😂', '😮', '😢', '🔥', '👏'];

interface Reply {
  body: string;
  /** What the field held. A quick reaction has none. */
  typed?: string;
}

interface Props {
  update: Post;
  onWriting: (isWriting: boolean) => void;
}

/** Words, kept as a draft, or a quick reaction. Either goes to the author's chat, and points at the Update. */
export function UpdateReply({ update, onWriting }: Props): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { socket, drafts } = useSession();
  const sendTo = useSendTo();
  const text = useStore(drafts.store, all => all[update.id]?.text) ?? '';

  const reply = useMutation({
    mutationFn: ({ body }: Reply) =>
      sendTo([{ friendId: update.author_id }], { content: { post_id: update.id, body } }),
    onSuccess(_sent, { typed }) {
      toast.show(t(socket.isConnected() ? 'updates.replied' : 'updates.replyWaits'));
      if (typed) finishWriting(typed);
    },
    onError: error => toast.showError(error),
  });

  function write(typed: string): void {
    drafts.change(update.id, { text: typed, expiresAt: update.expires_at });
  }

  /** The words stay until they are in the outbox, and so does whatever was typed meanwhile. */
  function finishWriting(sent: string): void {
    const typed = drafts.store.getState()[update.id]?.text ?? '';

    write(typed.replace(sent, '').trimStart());
    Keyboard.dismiss();
    onWriting(false);
  }

  return (
    <>
      <View role="group" aria-label={t('updates.react')} className="-mb-2 flex-row justify-around">
        {QUICK_REACTIONS.map(emoji => (
          <EmojiButton key={emoji} emoji={emoji} onPress={() => reply.mutate({ body: emoji })} />
        ))}
      </View>
      <ReplyBox
        label={t('updates.reply')}
        value={text}
        isSending={reply.isPending}
        onChangeText={write}
        onFocus={() => onWriting(true)}
        onSend={body => reply.mutate({ body, typed: text })}
      />
    </>
  );
}
