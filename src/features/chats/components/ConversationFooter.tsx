import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendshipButtons, useRelation } from '@features/friends';
import { Footer } from '@shared/components/Footer';
import { Text } from '@shared/components/Text';

import { useChatFace } from '../hooks/useChatFace';
import type { Chat } from '../store/chat';
import { Composer } from './Composer';

/** The composer, unless the member has blocked the other person. */
export function ConversationFooter({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation();
  const relation = useRelation(useChatFace(chat).peer?.id);

  if (relation?.kind === 'blocked') {
    return (
      <Footer>
        <Text color="secondary" className="text-center">
          {t('chats.youBlocked', { name: relation.profile.display_name })}
        </Text>
        <FriendshipButtons profile={relation.profile} size="medium" />
      </Footer>
    );
  }

  return (
    <Footer>
      <Composer chat={chat} />
    </Footer>
  );
}
