import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QuietDuringCalls } from '@features/calls';
import { CardKindsContext } from '@shared/cards/cardKind';
import { useRefusalToasts } from '@shared/outbox/useOutbox';
import type { Session } from '@shared/session/session';
import { SessionContext } from '@shared/session/useSession';

import { CARD_KINDS } from '../cards';

interface Props {
  session: Session;
  children: ReactNode;
}

/** What a signed-in member's screens need. */
export function SessionProviders({ session, children }: Props): ReactNode {
  useRefusalToasts(session.outbox);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <CardKindsContext value={CARD_KINDS}>
          <QuietDuringCalls>{children}</QuietDuringCalls>
        </CardKindsContext>
      </QueryClientProvider>
    </SessionContext>
  );
}
