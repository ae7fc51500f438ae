import type { QueryKey } from '@tanstack/react-query';
import type { ServerEvent } from '@tapri/contract';
import { uniq } from 'es-toolkit';

import { ACTIVITY_KEY } from '@features/activity';
import { OPEN_CARDS_KEY } from '@features/answers';
import { MONEY_KEY } from '@features/bills';
import { CALL_HISTORY_KEY, UNSEEN_CALLS_KEY } from '@features/calls';
import { PEOPLE_KEY, RELATIONS_KEY } from '@features/friends';
import { JOINING_KEY } from '@features/groups';
import { FOUND_KEY, STARS_KEY } from '@features/messages';
import { BULLETINS_KEY, MODERATION_KEY, STANDING_KEY } from '@features/moderation';
import { PREFERENCES_KEY } from '@features/notifications';
import { CLOSE_FRIENDS_KEY, forgetPostsBy, POSTS_KEY, refreshPost } from '@features/posts';
import { codeOf } from '@shared/services/apiError';
import type { Engine, Session } from '@shared/session/session';
import { OWN_PROFILE_KEY } from '@shared/session/useSession';

const SHOWING_PEOPLE = [RELATIONS_KEY, PEOPLE_KEY, ACTIVITY_KEY, POSTS_KEY];

/** Turns each event that says "this changed" into a refetch of what is on screen. */
export function createInvalidations(session: Session): Engine {
  const { socket, scope, queryClient } = session;
  const isInFront = (): boolean => session.device.lifecycle.getState().isInFront;

  const staleAfter: [ServerEvent, QueryKey[]][] = [
    ['activity.changed', [ACTIVITY_KEY]],
    ['balances.changed', [MONEY_KEY]],
    ['call.updated', [CALL_HISTORY_KEY]],
    ['call.missed', [UNSEEN_CALLS_KEY]],
    ['calls.seen', [UNSEEN_CALLS_KEY]],
    ['close_friends.changed', [CLOSE_FRIENDS_KEY]],
    ['conversation.changed', [CALL_HISTORY_KEY, FOUND_KEY, JOINING_KEY, MONEY_KEY, OPEN_CARDS_KEY]],
    ['friendship.changed', [...SHOWING_PEOPLE, MONEY_KEY, OPEN_CARDS_KEY]],
    ['profile.changed', [...SHOWING_PEOPLE, CALL_HISTORY_KEY, OWN_PROFILE_KEY]],
    ['message.updated', [FOUND_KEY]],
    ['bulletins.changed', [BULLETINS_KEY]],
    ['moderation.changed', [MODERATION_KEY]],
    ['notifications.changed', [PREFERENCES_KEY]],
    ['standing.changed', [STANDING_KEY, OWN_PROFILE_KEY]],
    ['star.changed', [STARS_KEY]],
  ];

  function invalidate(keys: QueryKey[]): void {
    // In the background it is only marked as stale, and fetched when the app returns.
    const refetchType = isInFront() ? 'active' : 'none';

    for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey, refetchType });
  }

  function retryFailedLoads(): void {
    if (!isInFront()) return;

    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.data === undefined && codeOf(state.error) === 'offline',
    });
  }

  return {
    start() {
      // It may be a block, so their posts go without waiting for the refetch.
      scope.onClose(
        socket.on('friendship.changed', ({ profile_id }) => forgetPostsBy(session, profile_id)),
      );

      for (const [event, keys] of staleAfter)
        scope.onClose(socket.on(event, () => invalidate(keys)));
      // One post is fetched, rather than every feed that shows it.
      scope.onClose(
        socket.on('post.changed', ({ id }) =>
          isInFront() ? refreshPost(session, id) : invalidate([POSTS_KEY]),
        ),
      );
      // The phone's network may have been up all along, so React Query saw no reconnection.
      scope.onClose(socket.onConnect(retryFailedLoads));
      // Any of them may have been missed during a gap in the connection.
      scope.onClose(
        socket.afterConnect(() => invalidate(uniq(staleAfter.flatMap(([, keys]) => keys)))),
      );
    },
  };
}
