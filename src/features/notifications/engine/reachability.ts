import { noop } from 'es-toolkit';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Engine, Session } from '@shared/session/session';
import { createChore } from '@shared/utils/chore';

/** Keeps the app running while it is closed: for calls and messages, and to finish its uploads. */
interface Reachability extends Engine {
  /** The member's choice, which takes effect once notifications are allowed. */
  store: StoreApi<{ staysConnected: boolean }>;
  choose(staysConnected: boolean): void;
  /** Starts or stops the service to fit the choice, the permission and the language. */
  refresh(): Promise<void>;
}

export function createReachability(session: Session): Reachability {
  const { storage, outbox, scope, log, t } = session;
  const { background, foregroundService, notifications, lifecycle } = session.device;
  const store = createStore(() => ({ staysConnected: true }));
  let releaseConnection = noop;
  let releaseUploads: (() => void) | null = null;

  const refresh = createChore('staying connected', session, async () => {
    const isOn = (await notifications.isAllowed()) && store.getState().staysConnected;
    if (!background || scope.isClosed()) return;

    // The new hold comes first, so that a service that is running does not stop.
    const releaseOld = releaseConnection;
    releaseConnection = isOn
      ? foregroundService.hold('messages', t('notifications.connected'))
      : noop;
    releaseOld();
    background.setWaking(isOn);
  });

  function followUploads(): void {
    const hasFiles = outbox.store
      .getState()
      .entries.some(({ files, failure }) => files.length > 0 && !failure);

    if (hasFiles) {
      releaseUploads ??= foregroundService.hold('uploads', t('notifications.uploading'));
    } else {
      releaseUploads?.();
      releaseUploads = null;
    }
  }

  return {
    store,
    refresh: () => refresh.run().catch(noop),

    choose(staysConnected) {
      store.setState({ staysConnected });
      storage.write('stayConnected', staysConnected).catch(log.failureOf('saving a choice'));
      refresh.nudge();
    },

    async restore() {
      store.setState({
        staysConnected: (await storage.read('stayConnected', z.boolean())) ?? true,
      });
    },

    start() {
      scope.onClose(lifecycle.subscribe(({ isInFront }) => isInFront && refresh.nudge()));
      scope.onClose(outbox.store.subscribe(followUploads));
      scope.onClose(() => {
        releaseConnection();
        releaseUploads?.();
      });

      refresh.nudge();
      followUploads();
    },
  };
}
