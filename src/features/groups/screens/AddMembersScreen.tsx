import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatScreenFrame } from '@features/messages';
import { Button } from '@shared/components/Button';
import { Footer } from '@shared/components/Footer';
import { Header } from '@shared/components/Header';
import { useLeaveWhenSaved } from '@shared/hooks/useDiscardGuard';
import type { ScreenProps } from '@shared/navigation/routes';

import { FriendPicker } from '../components/FriendPicker';
import { useGroupChange } from '../hooks/useGroupChange';
import { groupService } from '../services/groupService';

export function AddMembersScreen({ route }: ScreenProps<'AddMembers'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const change = useGroupChange();
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  useLeaveWhenSaved({ isStarted: false, isSaved: change.isSuccess });

  function add(): void {
    change.mutate(api => groupService.add(api, conversationId, pickedIds));
  }

  return (
    <ChatScreenFrame chatId={conversationId}>
      {group => (
        <>
          <Header title={t('groups.add')} />
          <FriendPicker
            pickedIds={pickedIds}
            memberIds={group.members.map(member => member.profile_id)}
            onChange={setPickedIds}
          />
          <Footer>
            <Button
              size="large"
              label={t('groups.addPicked', { count: pickedIds.length })}
              disabled={pickedIds.length === 0}
              isBusy={change.isPending}
              onPress={add}
            />
          </Footer>
        </>
      )}
    </ChatScreenFrame>
  );
}
