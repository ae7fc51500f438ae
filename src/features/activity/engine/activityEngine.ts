import type { Engine, Session } from '@shared/session/session';

import { activityService } from '../services/activityService';
import { UNSEEN_KEY } from '../store/keys';
import { ACTIVITY_SEEN } from '../store/kinds';

export function createActivityEngine({ outbox, api, queryClient }: Session): Engine {
  outbox.handle(ACTIVITY_SEEN, async ({ payload }) => {
    await activityService.markSeen(api, payload.until);
    await queryClient.invalidateQueries({ queryKey: UNSEEN_KEY });
  });

  return {};
}
