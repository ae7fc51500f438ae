import { inviterOf } from '@tapri/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { useDevice } from '@shared/device/useDevice';

import { WaitingInviteContext, type WaitingInvite } from '../hooks/useOpenInvites';

/** Holds an invite that opened the app until a member is signed in to see it. */
export function InvitesProvider({ children }: { children: ReactNode }): ReactNode {
  const { links } = useDevice();
  const [waiting] = useState(() => createStore<WaitingInvite>(() => ({ inviterId: undefined })));

  useEffect(
    () => links.onIncoming(link => waiting.setState({ inviterId: inviterOf(link) })),
    [links, waiting],
  );

  return <WaitingInviteContext value={waiting}>{children}</WaitingInviteContext>;
}
