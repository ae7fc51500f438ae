import { invitationSchema, type Invitation } from '@tapri/contract';
import { createStore, type StoreApi } from 'zustand';

import type { Device } from '@shared/device/types';
import type { Log } from '@shared/storage/log';
import { createStorage } from '@shared/storage/storage';

/** An invite that opened the app. It is saved, since Android may end the app during sign-up. */
export interface WaitingInvite {
  store: StoreApi<{ invitation: Invitation | null }>;
  restore(): Promise<void>;
  hold(invitation: Invitation): void;
  release(): void;
}

export function createWaitingInvite(device: Device, log: Log): WaitingInvite {
  const storage = createStorage(device.storage, log);
  const store = createStore<{ invitation: Invitation | null }>(() => ({ invitation: null }));
  let hasNewer = false;

  return {
    store,
    async restore() {
      const invitation = await storage.read('invite', invitationSchema);

      if (invitation && !hasNewer) store.setState({ invitation });
    },
    hold(invitation) {
      hasNewer = true;
      storage.write('invite', invitation).catch(log.failureOf('saving an invite'));
      store.setState({ invitation });
    },
    release() {
      storage.remove('invite').catch(log.failureOf('removing an invite'));
      store.setState({ invitation: null });
    },
  };
}
