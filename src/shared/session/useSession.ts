import { useQuery } from '@tanstack/react-query';
import { profileSchema, type Profile } from '@tapri/contract';
import { createContext } from 'react';

import { useProvided } from '../hooks/useProvided';
import type { Account } from './account';
import { KEPT_OFFLINE } from './queryClient';
import type { Session } from './session';

export const AccountContext = createContext<Account | null>(null);
export const SessionContext = createContext<Session | null>(null);

export const OWN_PROFILE_KEY = ['me'];

export function useAccount(): Account {
  return useProvided(AccountContext);
}

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useOwnProfile(): Profile {
  const { api, profileAtSignIn } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: OWN_PROFILE_KEY,
    queryFn: async () => profileSchema.parse((await api.get('/me')).data),
    initialData: profileAtSignIn,
    initialDataUpdatedAt: 0,
  }).data;
}
