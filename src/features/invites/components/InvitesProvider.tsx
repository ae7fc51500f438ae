import { invitationIn } from '@tapri/contract';
import { useEffect, useState, type ReactNode } from 'react';

import { useDevice } from '@shared/device/useDevice';
import { useAccount } from '@shared/session/useSession';

import { WaitingInviteContext } from '../hooks/useOpenInvites';
import { createWaitingInvite } from '../store/waitingInvite';

/** Holds an invite that opened the app until a member is signed in to see it. */
export function InvitesProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const account = useAccount();
  const [waiting] = useState(() => createWaitingInvite(device, account.log));

  useEffect(() => {
    void waiting.restore();

    return device.links.onIncoming(link => {
      const invitation = invitationIn(link, account.api().getUri());

      if (invitation) waiting.hold(invitation);
    });
  }, [device, account, waiting]);

  return <WaitingInviteContext value={waiting}>{children}</WaitingInviteContext>;
}
