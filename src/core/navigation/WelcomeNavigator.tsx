import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { CodeScreen, SignInScreen } from '@features/auth';
import { ProfileSetupScreen } from '@features/profile';
import { createQueryClient } from '@shared/session/queryClient';

import { NavigationRoot } from './NavigationRoot';
import { Stack } from './stack';

/** The way in: sign in and then, with a token but no profile yet, set one up. */
export function WelcomeNavigator({ token }: { token?: string }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {token ? (
            <Stack.Screen name="ProfileSetup">
              {() => <ProfileSetupScreen token={token} />}
            </Stack.Screen>
          ) : (
            <>
              <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
              <Stack.Screen name="Code" getComponent={() => CodeScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationRoot>
    </QueryClientProvider>
  );
}
