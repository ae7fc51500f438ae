import { useEffect } from 'react';

import { useIsInFront } from '@shared/device/useDevice';

import { useNotifier } from './useNotifier';
import { useStayConnected } from './usePreferences';

/** Android lets only an app that is in front start a foreground service. */
export function useStayConnectedService(): void {
  const notifier = useNotifier();
  const isInFront = useIsInFront();
  const [staysConnected] = useStayConnected();

  useEffect(() => {
    if (isInFront && typeof staysConnected === 'boolean') notifier.stayConnected(staysConnected);
  }, [notifier, isInFront, staysConnected]);
}
