import { createContext } from 'react';

import { useProvided } from '@shared/hooks/useProvided';

import type { Notifier } from '../engine/notifier';

export const NotifierContext = createContext<Notifier | null>(null);

export function useNotifier(): Notifier {
  return useProvided(NotifierContext);
}
