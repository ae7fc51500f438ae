import type { i18n as I18n } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { InvitesProvider } from '@features/invites';
import { ErrorState } from '@shared/components/ErrorState';
import { Screen } from '@shared/components/Screen';
import { ToastProvider } from '@shared/components/Toast';
import type { Device } from '@shared/device/types';
import { DeviceContext } from '@shared/device/useDevice';
import { TapGuardContext } from '@shared/hooks/useTapGuard';
import type { Account } from '@shared/session/account';
import { AccountContext } from '@shared/session/useSession';
import { colors } from '@shared/theme/tokens';
import { createTapGuard } from '@shared/utils/doubleTap';

interface Props {
  device: Device;
  account: Account;
  i18n: I18n;
  children: ReactNode;
}

/** What every screen needs, signed in or not. */
export function PhoneProviders({ device, account, i18n, children }: Props): ReactNode {
  const [tapGuard] = useState(createTapGuard);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceContext value={device}>
              <AccountContext value={account}>
                <TapGuardContext value={tapGuard}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <ToastProvider>
                      <InvitesProvider>{children}</InvitesProvider>
                    </ToastProvider>
                  </ErrorBoundary>
                </TapGuardContext>
              </AccountContext>
            </DeviceContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
