import { differenceInDays } from 'date-fns/differenceInDays';
import type { ReactNode } from 'react';

import { useMoneyRow } from '@features/bills';
import { useMissedCallRow } from '@features/calls';
import { useFestivalRow } from '@features/faith';
import { useFindFriendsRow, useFriendRequestRow } from '@features/friends';
import { useStartGroupRow } from '@features/groups';
import { TodayList } from '@features/home';
import { useBulletinRow, useQueueRow, useStandingRow } from '@features/moderation';
import { NotificationOffers, useAllowNotificationsRow } from '@features/notifications';
import { usePlanRow } from '@features/plans';
import { usePollRow } from '@features/polls';
import { useCheckInRow } from '@features/vitals';
import { useOwnProfile } from '@shared/session/useSession';

const NEWCOMER_DAYS = 7;

/** What each feature has waiting for the member, the most pressing first. */
export function Today(): ReactNode {
  const rows = [
    useBulletinRow(),
    useStandingRow(),
    useQueueRow(),
    usePlanRow(),
    useMissedCallRow(),
    useMoneyRow(),
    usePollRow(),
    useFriendRequestRow(),
  ];
  const routines = [useFestivalRow(), useCheckInRow()];

  const findFriends = useFindFriendsRow();
  const allowNotifications = useAllowNotificationsRow();
  const firstSteps = [findFriends, useStartGroupRow(), allowNotifications];
  const isNewcomer = differenceInDays(new Date(), useOwnProfile().created_at) < NEWCOMER_DAYS;

  return (
    <>
      <TodayList
        rows={isNewcomer && findFriends ? rows : [...rows, ...routines]}
        firstSteps={isNewcomer ? firstSteps : [findFriends]}
      />
      {!(isNewcomer && allowNotifications) && <NotificationOffers />}
    </>
  );
}
