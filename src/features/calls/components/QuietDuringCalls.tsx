import type { ReactNode } from 'react';

import { PlayersAllowedContext } from '@features/media';

import { useCallState } from '../hooks/useCallEngine';
import { ongoingCallOf } from '../store/selectors';

/** Keeps every player inside it silent for as long as a call lasts. */
export function QuietDuringCalls({ children }: { children: ReactNode }): ReactNode {
  const isInCall = useCallState(state => ongoingCallOf(state) !== null);

  return <PlayersAllowedContext value={!isInCall}>{children}</PlayersAllowedContext>;
}
