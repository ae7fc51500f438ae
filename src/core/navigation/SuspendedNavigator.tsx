import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { AppealScreen } from '@features/moderation';
import {
  DeleteAccountScreen,
  DownloadDataScreen,
  HelpScreen,
  SuspendedScreen,
} from '@features/settings';
import { BehindLock } from '@features/vitals';
import type { Session } from '@shared/session/session';
import { SessionContext } from '@shared/session/useSession';

import { NavigationRoot } from './NavigationRoot';
import { Stack } from './stack';

/** All that is left to a suspended member. */
export function SuspendedNavigator({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <NavigationRoot>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Suspended" component={SuspendedScreen} />
            <Stack.Screen name="Appeal" component={AppealScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen
              name="DownloadData"
              component={DownloadDataScreen}
              layout={({ children }) => <BehindLock>{children}</BehindLock>}
            />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Navigator>
        </NavigationRoot>
      </QueryClientProvider>
    </SessionContext>
  );
}
