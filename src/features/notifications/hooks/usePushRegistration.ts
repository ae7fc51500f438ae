import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useDevice, useIsInFront } from '@shared/device/useDevice';
import { useAccount, useSession } from '@shared/session/useSession';

import { useNotifier } from './useNotifier';
import { useStayConnected } from './usePreferences';

/** Keeps pushes coming from sign-in to sign-out. */
export function usePushRegistration(): void {
  const account = useAccount();
  const notifier = useNotifier();
  const { socket } = useSession();
  const { push } = useDevice();
  const isInFront = useIsInFront();
  const [staysConnected] = useStayConnected();

  useEffect(() => {
    // Registering fails offline, and is tried again on every connection.
    const register = (): void => void push.registerToken().catch(noop);

    register();
    return socket.onConnect(register);
  }, [socket, push]);

  // This waits past the unmount, because pushes go on when Android only destroys the screens.
  useEffect(() => {
    const stopWaiting = account.store.subscribe(({ status }) => {
      if (status !== 'signedOut') return;

      stopWaiting();
      notifier.reset();
    });
  }, [account, notifier]);

  // Android lets only an app that is in front start a foreground service.
  useEffect(() => {
    if (isInFront && typeof staysConnected === 'boolean') notifier.stayConnected(staysConnected);
  }, [notifier, isInFront, staysConnected]);
}
