import type { ReactNode } from 'react';

import { useMoneyRow } from '@features/bills';
import { useFriendRequestRow } from '@features/friends';
import { TodayList } from '@features/home';
import { usePlanRow } from '@features/plans';
import { usePollRow } from '@features/polls';

/** What each feature has waiting for the member, the most pressing first. */
export function Today(): ReactNode {
  const rows = [usePlanRow(), useMoneyRow(), usePollRow(), useFriendRequestRow()];

  return <TodayList rows={rows} />;
}
