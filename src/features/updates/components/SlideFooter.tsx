import type { Post } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useSendTo } from '@features/messages';
import { Caption, ReplyBox } from '@features/posts';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { useToast } from '@shared/components/Toast';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

interface Props {
  update: Post;
  onWriting: (isWriting: boolean) => void;
}

/** The caption and, under it, the views for the author or a reply for anyone else. */
export function SlideFooter({ update, onWriting }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { socket } = useSession();
  const sendTo = useSendTo();

  async function reply(body: string): Promise<void> {
    await sendTo([{ friendId: update.author_id }], { content: { post_id: update.id, body } });

    Keyboard.dismiss();
    toast.show(t(socket.isConnected() ? 'updates.replied' : 'updates.replyWaits'));
    onWriting(false);
  }

  return (
    <View className="mt-auto">
      <Footer>
        <Caption post={update} />
        {update.view_count === null ? (
          <ReplyBox label={t('updates.reply')} onSend={reply} onFocus={() => onWriting(true)} />
        ) : (
          <Button
            variant="secondary"
            icon="visibility"
            label={t('updates.viewCount', { count: update.view_count })}
            onPress={() => navigation.navigate('Visitors', { postId: update.id, visits: 'views' })}
            className="self-start"
          />
        )}
      </Footer>
    </View>
  );
}
