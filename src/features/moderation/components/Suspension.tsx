import { useEffect, type ReactNode } from 'react';

import { QueryView } from '@shared/components/QueryView';
import { useAccount } from '@shared/session/useSession';

import { useStanding } from '../hooks/useStanding';
import { SanctionCard } from './SanctionCard';

// A suspended member has no socket on which to hear that it is over.
const CHECK_EVERY_MS = 30_000;

/** Says why the member is shut out, and opens the app again once they no longer are. */
export function Suspension(): ReactNode {
  const account = useAccount();
  const standing = useStanding({ refetchInterval: CHECK_EVERY_MS });
  const isOver = standing.data?.suspension === null;

  useEffect(() => {
    if (isOver) void account.restore();
  }, [account, isOver]);

  return (
    <QueryView query={standing} skeleton="rows">
      {({ suspension }) => suspension && <SanctionCard sanction={suspension} />}
    </QueryView>
  );
}
