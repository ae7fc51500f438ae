import { createContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '@shared/hooks/useProvided';
import { useAppNavigation } from '@shared/navigation/routes';

import type { WaitingInvite } from '../store/waitingInvite';

export const WaitingInviteContext = createContext<WaitingInvite | null>(null);

/** Shows the inviter or the group, once. A link never sends a request or joins by itself. */
export function useOpenInvites(): void {
  const navigation = useAppNavigation();
  const waiting = useProvided(WaitingInviteContext);
  const { invitation } = useStore(waiting.store);

  useEffect(() => {
    if (!invitation) return;

    waiting.release();
    if (invitation.kind === 'join') navigation.navigate('JoinGroup', { code: invitation.key });
    else navigation.navigate('MemberProfile', { profileId: invitation.key });
  }, [invitation, waiting, navigation]);
}
