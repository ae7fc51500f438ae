import type { i18n as I18n } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { NotifierContext, type Notifier } from '@features/notifications';
import { useDevice } from '@shared/device/useDevice';
import { refreshLanguage } from '@shared/i18n/language';
import { createAccount } from '@shared/session/account';
import type { Surroundings } from '@shared/session/session';
import { useAccount } from '@shared/session/useSession';

import { MemberNavigator } from './navigation/MemberNavigator';
import { WelcomeNavigator } from './navigation/WelcomeNavigator';
import { PhoneProviders } from './providers/PhoneProviders';
import { SessionProviders } from './providers/SessionProviders';

export function App({
  i18n,
  notifier,
  ...surroundings
}: Surroundings & { i18n: I18n; notifier: Notifier }): ReactNode {
  const [account] = useState(() => createAccount(surroundings));
  const { device } = surroundings;

  // Signing out erases the chosen language with everything else.
  useEffect(
    () => account.store.subscribe(() => void refreshLanguage(i18n, device)),
    [account, i18n, device],
  );

  return (
    <PhoneProviders device={device} account={account} i18n={i18n}>
      <NotifierContext value={notifier}>
        <AccountGate />
      </NotifierContext>
    </PhoneProviders>
  );
}

/** Shows the part of the app that fits who is signed in. No screen outlives its account. */
function AccountGate(): ReactNode {
  const account = useAccount();
  const state = useStore(account.store);
  const { splash } = useDevice();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    account.restore().catch(showBoundary).finally(splash.hide);

    // On Android the app's process can outlive its screens.
    return () => void account.close();
  }, [account, showBoundary, splash]);

  if (state.status === 'changing') return null;
  if (state.status === 'signedOut') return <WelcomeNavigator />;
  if (state.status === 'needsProfile') return <WelcomeNavigator token={state.token} />;

  return (
    <SessionProviders session={state.session}>
      <MemberNavigator />
    </SessionProviders>
  );
}
