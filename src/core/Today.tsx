import type { ReactNode } from 'react';

import { useFriendRequestRow } from '@features/friends';
import { TodayList } from '@features/home';

/** What each feature has waiting for the member, the most pressing first. */
export function Today(): ReactNode {
  const rows = [useFriendRequestRow()];

  return <TodayList rows={rows} />;
}
