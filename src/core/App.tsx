import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountFailedScreen, UpdateRequiredScreen } from '@features/auth';
import { useAccount } from '@shared/session/useSession';

import { MemberNavigator } from './navigation/MemberNavigator';
import { SuspendedNavigator } from './navigation/SuspendedNavigator';
import { WelcomeNavigator } from './navigation/WelcomeNavigator';
import { PhoneProviders } from './providers/PhoneProviders';
import { SessionProviders } from './providers/SessionProviders';
import type { RunningApp } from './startApp';

export function App({ device, account, i18n }: RunningApp): ReactNode {
  const isReady = useStore(account.store, state => state.status !== 'changing');

  useEffect(() => {
    if (isReady) device.splash.hide();
  }, [device, isReady]);

  return (
    <PhoneProviders device={device} account={account} i18n={i18n}>
      <AccountGate />
    </PhoneProviders>
  );
}

/** Shows the part of the app that fits who is signed in. No screen outlives its account. */
function AccountGate(): ReactNode {
  const account = useAccount();
  const state = useStore(account.store);

  switch (state.status) {
    case 'changing':
      return null;
    case 'failed':
      return <AccountFailedScreen error={state.error} />;
    case 'outdated':
      return <UpdateRequiredScreen />;
    case 'signedOut':
      return <WelcomeNavigator />;
    case 'needsProfile':
      return <WelcomeNavigator token={state.token} />;
    case 'suspended':
      return <SuspendedNavigator session={state.session} />;
    case 'signedIn':
      return (
        <SessionProviders session={state.session}>
          <MemberNavigator />
        </SessionProviders>
      );
  }
}
