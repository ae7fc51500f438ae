import type { Entry } from '@shared/outbox/entry';
import { useSession } from '@shared/session/useSession';

import { CANCELLATION } from '../store/kinds';

/** Returns the function that cancels a waiting post or comment, even one that has just arrived. */
export function useCancel(): (entry: Entry) => void {
  const { outbox } = useSession();

  return ({ id }) => {
    outbox.add(CANCELLATION, { client_id: id });
    outbox.discard(id);
  };
}
