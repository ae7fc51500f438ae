import type { Engine, Session } from '@shared/session/session';

import { RELATIONS_KEY, relationsQuery } from '../hooks/useCircle';
import { friendService } from '../services/friendService';
import { REQUEST } from '../store/kinds';

/** Fetches the member's friends at once, so that there are people to pick from offline. */
export function createFriendEngine({ api, outbox, queryClient }: Session): Engine {
  outbox.handle(REQUEST, async ({ payload }) => {
    await friendService.request(api, payload.profile.id);
    await queryClient.invalidateQueries({ queryKey: RELATIONS_KEY });
  });

  return { start: () => void queryClient.prefetchQuery(relationsQuery(api)) };
}
