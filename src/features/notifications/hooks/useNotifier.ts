import { useSession } from '@shared/session/useSession';

import { createNotifier, type Notifier } from '../engine/notifier';

export function useNotifier(): Notifier {
  return useSession().engineOf(createNotifier);
}
