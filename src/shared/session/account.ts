import { profileSchema, type ErrorCode, type Profile, type SignIn } from '@tapri/contract';
import { createStore, type StoreApi } from 'zustand';

import { createApi, type Api } from '../services/api';
import { codeOf } from '../services/apiError';
import type { Credentials } from '../services/credentials';
import type { Log } from '../storage/log';
import { createTurns } from '../utils/turns';
import { prepareFarewell } from './farewell';
import { createSavedAccount } from './savedAccount';
import { createSession, openSession, type Session, type SessionPlan } from './session';

export type AccountState =
  | { status: 'changing' }
  | { status: 'failed'; error: unknown }
  /** The server no longer serves this version of the app. All that is saved stays. */
  | { status: 'outdated' }
  | { status: 'signedOut' }
  | { status: 'needsProfile'; token: string }
  /** All that is saved stays, and waits for the suspension to end. */
  | { status: 'suspended'; session: Session }
  | { status: 'signedIn'; token: string; session: Session };

/** Who is signed in on this phone. */
export interface Account {
  store: StoreApi<AccountState>;
  /** The process's one log, for what happens outside a session. */
  log: Log;
  /** A client for the steps before there is a session. It carries the token once there is one. */
  api(): Api;
  /** Opens what the phone has saved. A failure shows in the state. */
  restore(): Promise<void>;
  /** Closes the session and keeps what is saved, for `restore` to open again. */
  close(): Promise<void>;
  signIn(signIn: SignIn): Promise<void>;
  signOut(): Promise<void>;
}

export function createAccount(plan: SessionPlan): Account {
  const { device, server, log } = plan;
  const store = createStore<AccountState>(() => ({ status: 'changing' }));
  const saved = createSavedAccount(plan);
  const sayFarewell = prepareFarewell(plan);
  const inTurn = createTurns();
  let currentToken: string | undefined;

  function credentialsFor(token: string | undefined): Credentials {
    // A late refusal of an earlier token must not sign out whoever is here now.
    const onRefused = (code: ErrorCode): void =>
      void inTurn(async () => {
        if (code === 'unauthorized' && token && token === currentToken) await forget();
        if (code === 'suspended' && token === currentToken) await standStill();
        if (code === 'update_required') await leaveSession({ status: 'outdated' });
      });

    return { token, appVersion: device.info.appVersion, onRefused };
  }

  const api = (): Api => createApi(server, credentialsFor(currentToken));

  async function enter({ token, profile }: SignIn): Promise<void> {
    currentToken = token;
    if (!profile) return leaveSession({ status: 'needsProfile', token });

    const session = await openSession(plan, credentialsFor(token), profile);
    await leaveSession({ status: 'signedIn', token, session });
  }

  async function standStill(): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn') return;

    // They close with their session, and can still say what signing out would lose.
    const { outbox, drafts, profileAtSignIn } = state.session;
    const session = createSession(plan, credentialsFor(state.token), profileAtSignIn);
    await leaveSession({ status: 'suspended', session: { ...session, outbox, drafts } });
  }

  async function leaveSession(next: AccountState): Promise<void> {
    const state = store.getState();
    store.setState(next, true);

    if ('session' in state) await state.session.close();
  }

  async function forget(): Promise<void> {
    currentToken = undefined;
    await leaveSession({ status: 'changing' });
    await saved.erase();

    store.setState({ status: 'signedOut' }, true);
  }

  async function signIn(member: SignIn): Promise<void> {
    await saved.write(member);
    await enter(member);
  }

  async function fetchProfile(): Promise<Profile | null> {
    try {
      return profileSchema.parse((await api().get('/me')).data);
    } catch (error) {
      if (codeOf(error) === 'profile_required') return null;
      throw error;
    }
  }

  async function restore(): Promise<void> {
    if (store.getState().status === 'signedIn') return;

    const { token, profile } = (await saved.read()) ?? {};
    currentToken = token;

    if (!token) store.setState({ status: 'signedOut' }, true);
    else if (profile === undefined) await signIn({ token, profile: await fetchProfile() });
    else await enter({ token, profile });
  }

  function showFailure(error: unknown): void {
    log.record('opening the account', error);
    store.setState({ status: 'failed', error }, true);
  }

  return {
    store,
    log,
    api,
    restore: () => inTurn(() => restore().catch(showFailure)),
    close: () => inTurn(() => leaveSession({ status: 'changing' })),
    signIn: member => inTurn(() => signIn(member)),
    signOut: () =>
      inTurn(async () => {
        if (currentToken) await sayFarewell(currentToken);
        await forget();
      }),
  };
}
