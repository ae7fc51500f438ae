import type { Engine, Session } from '@shared/session/session';

import { standingService } from '../services/standingService';
import { STANDING_KEY } from '../store/keys';
import { REPORT, STANDING_SEEN } from '../store/kinds';

export function createReportEngine({ outbox, api, queryClient }: Session): Engine {
  outbox.handle(REPORT, async ({ payload }) => {
    await standingService.report(api, payload);
    void queryClient.invalidateQueries({ queryKey: STANDING_KEY });
  });
  outbox.handle(STANDING_SEEN, () => standingService.markSeen(api));

  return {};
}
