import { profileSchema, type SignIn } from '@tapri/contract';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { createApi, type Api } from '../services/api';
import type { Credentials } from '../services/credentials';
import { createAccountStorage } from './accountStorage';
import { openSession, type Session, type Surroundings } from './session';

const STORAGE_KEY = 'account';
const savedAccountSchema = z.object({ profile: profileSchema.nullable() });

export type AccountState =
  | { status: 'changing' }
  | { status: 'signedOut' }
  | { status: 'needsProfile'; token: string }
  | { status: 'signedIn'; token: string; session: Session };

/** Who is signed in on this phone. */
export interface Account {
  store: StoreApi<AccountState>;
  /** A client for the steps before there is a session. It carries the token once there is one. */
  api(): Api;
  restore(): Promise<void>;
  /** Closes the session and keeps what is saved, for `restore` to open again. */
  close(): Promise<void>;
  signIn(signIn: SignIn): Promise<void>;
  signOut(): Promise<void>;
}

export function createAccount(surroundings: Surroundings): Account {
  const { device, server } = surroundings;
  const store = createStore<AccountState>(() => ({ status: 'changing' }));
  const storage = createAccountStorage(device.storage);

  function currentToken(): string | null {
    const state = store.getState();
    return 'token' in state ? state.token : null;
  }

  function credentialsFor(token: string): Credentials {
    // A late refusal of an earlier token must not sign out whoever is here now.
    return { token, onRejected: () => token === currentToken() && void forget() };
  }

  function api(): Api {
    const token = currentToken();
    return createApi(server, token ? credentialsFor(token) : undefined);
  }

  function enter({ token, profile }: SignIn): void {
    if (!profile) return store.setState({ status: 'needsProfile', token }, true);

    const session = openSession(surroundings, credentialsFor(token), profile);
    store.setState({ status: 'signedIn', token, session }, true);
  }

  async function close(): Promise<void> {
    const state = store.getState();
    store.setState({ status: 'changing' }, true);

    if (state.status === 'signedIn') await state.session.close();
  }

  async function forget(): Promise<void> {
    await close();
    await Promise.allSettled([
      device.secureStore.clear(),
      device.storage.clear(),
      device.files.eraseAll(),
    ]);

    store.setState({ status: 'signedOut' }, true);
  }

  return {
    store,
    api,
    close,

    async restore() {
      const token = await device.secureStore.readToken();
      const saved = await storage.read(STORAGE_KEY, savedAccountSchema);

      // On iOS the keychain outlives the app, so a token alone is left from an earlier install.
      if (token && saved) enter({ token, profile: saved.profile });
      else await forget();
    },

    async signIn({ token, profile }) {
      await device.secureStore.saveToken(token);
      await storage.write(STORAGE_KEY, { profile });
      enter({ token, profile });
    },

    async signOut() {
      // The phone forgets the account whether or not the server can be told.
      api()
        .post('/auth/sign-out')
        .catch(() => undefined);
      await forget();
    },
  };
}
