import type { Engine, Session } from '@shared/session/session';

import { relationsQuery } from '../hooks/useCircle';

/** Fetches the member's friends at once, so that there are people to pick from offline. */
export function createFriendEngine({ api, queryClient }: Session): Engine {
  return { start: () => void queryClient.prefetchQuery(relationsQuery(api)) };
}
