import { isDeletedProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendshipButtons, useRelation } from '@features/friends';
import { Footer } from '@shared/components/Footer';
import { Text } from '@shared/components/Text';

import type { Target } from '../../hooks/conversation/useConversation';
import { useChatFace } from '../../hooks/useChatFace';
import type { Chat } from '../../store/chat';
import { Composer } from '../composer/Composer';
import { Editor } from '../composer/Editor';
import { TargetBar } from '../composer/TargetBar';

/** The composer, unless the other person is blocked or has deleted their account. */
export function ConversationFooter({
  chat,
  target,
}: {
  chat: Chat;
  target: Target | null;
}): ReactNode {
  const { t } = useTranslation();
  const { peer } = useChatFace(chat);
  const relation = useRelation(peer?.id);
  const edited = target?.mode === 'edit' ? chat.messages[target.messageId] : undefined;
  const replyToId = target?.mode === 'reply' ? target.messageId : undefined;

  if (peer && isDeletedProfile(peer)) {
    return (
      <Footer>
        <Text color="secondary" className="text-center">
          {t('chats.accountDeleted')}
        </Text>
      </Footer>
    );
  }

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
      {target && <TargetBar chatId={chat.id} target={target} />}
      {edited && <Editor key={edited.id} message={edited} />}
      {/* It stays mounted under an edit, so that a voice note in the making is not lost. */}
      <Composer chatId={chat.id} replyToId={replyToId} isHidden={edited !== undefined} />
    </Footer>
  );
}
