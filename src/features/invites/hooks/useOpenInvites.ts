import { createContext, useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useProvided } from '@shared/hooks/useProvided';
import { useAppNavigation } from '@shared/navigation/routes';

export interface WaitingInvite {
  inviterId: string | undefined;
}

export const WaitingInviteContext = createContext<StoreApi<WaitingInvite> | null>(null);

/** Shows the inviter's profile, once. A link never sends a friend request by itself. */
export function useOpenInvites(): void {
  const navigation = useAppNavigation();
  const waiting = useProvided(WaitingInviteContext);
  const { inviterId } = useStore(waiting);

  useEffect(() => {
    if (!inviterId) return;

    waiting.setState({ inviterId: undefined });
    navigation.navigate('MemberProfile', { profileId: inviterId });
  }, [inviterId, waiting, navigation]);
}
