import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { CallsProvider } from '@features/calls';
import { ChatsProvider } from '@features/chats';
import { HealthProvider } from '@features/vitals';
import { useDevice, useIsInFront, useIsOnline } from '@shared/device/useDevice';
import { persistOptionsFor } from '@shared/session/queryClient';
import type { Session } from '@shared/session/session';
import { SessionContext } from '@shared/session/useSession';

interface Props {
  session: Session;
  children: ReactNode;
}

/** What a signed-in member's screens need. */
export function SessionProviders({ session, children }: Props): ReactNode {
  const { info } = useDevice();
  const isOnline = useIsOnline();
  const isInFront = useIsInFront();
  const [persistOptions] = useState(() => persistOptionsFor(session.storage, info.appVersion));

  // React Query refetches what is stale when the network or the app comes back.
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isInFront), [isInFront]);

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={session.queryClient} persistOptions={persistOptions}>
        <ChatsProvider>
          <CallsProvider>
            <HealthProvider>{children}</HealthProvider>
          </CallsProvider>
        </ChatsProvider>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
