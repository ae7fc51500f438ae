import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PlayersAllowedContext } from '@features/media';
import { useDevice } from '@shared/device/useDevice';
import { useSession } from '@shared/session/useSession';

import { createCallEngine } from '../engine/callEngine';
import { CallEngineContext } from '../hooks/useCallEngine';
import { ongoingCallOf } from '../store/selectors';

/** Runs the call engine for the session. Signing out unmounts it, which hangs up. */
export function CallsProvider({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const session = useSession();
  const device = useDevice();
  const [engine] = useState(() => createCallEngine(session, device, i18n.t));
  const isInCall = useStore(engine.store, state => ongoingCallOf(state) !== null);

  useEffect(() => engine.start(), [engine]);

  return (
    <CallEngineContext value={engine}>
      <PlayersAllowedContext value={!isInCall}>{children}</PlayersAllowedContext>
    </CallEngineContext>
  );
}
