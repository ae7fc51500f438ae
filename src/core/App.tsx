import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { NotifierContext, type Notifier } from '@features/notifications';
import { useDevice } from '@shared/device/useDevice';
import { createAccount } from '@shared/session/account';
import type { Surroundings } from '@shared/session/session';
import { useAccount } from '@shared/session/useSession';

import { MemberNavigator } from './navigation/MemberNavigator';
import { WelcomeNavigator } from './navigation/WelcomeNavigator';
import { AppProviders } from './providers/AppProviders';
import { SessionProviders } from './providers/SessionProviders';

export function App({
  notifier,
  ...surroundings
}: Surroundings & { notifier: Notifier }): ReactNode {
  const [account] = useState(() => createAccount(surroundings));

  return (
    <AppProviders device={surroundings.device} account={account}>
      <NotifierContext value={notifier}>
        <AccountGate />
      </NotifierContext>
    </AppProviders>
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
