import type { i18n as I18n } from 'i18next';

import type { Account } from '@shared/session/account';
import type { Process } from '@shared/session/connection';
import type { Session } from '@shared/session/session';

import { createNotifier } from './notifier';
import { createPushEngine } from './pushEngine';
import { createReachability } from './reachability';

/** Hands presses and wake-ups to whoever is signed in. Either can be what launched the process. */
export function followSystemEvents(
  { device, log, t }: Process,
  account: Account,
  i18n: I18n,
): void {
  const { notifications, background } = device;

  function currentSession(): Session | undefined {
    const state = account.store.getState();

    return state.status === 'signedIn' ? state.session : undefined;
  }

  function nameChannels(): void {
    notifications
      .createChannels(t('notifications.channels', { returnObjects: true }))
      .catch(log.failureOf('naming channels'));
  }

  nameChannels();
  i18n.on('languageChanged', () => {
    nameChannels();
    void currentSession()?.engineOf(createReachability).refresh();
  });

  notifications.onPress(async press => {
    await account.restore();
    await currentSession()?.engineOf(createNotifier).press(press);
  });

  background?.onWake(async () => {
    await account.restore();
    await currentSession()?.engineOf(createReachability).refresh();
    await currentSession()?.engineOf(createPushEngine).checkConnection();
  });

  account.store.subscribe(({ status }) => {
    if (status !== 'signedOut') return;

    background?.setWaking(false);
    notifications.clear().catch(log.failureOf('clearing notifications'));
  });
}
