import { skipToken, useQuery } from '@tanstack/react-query';
import { handleSchema } from '@tapri/contract';

import { useDebounced } from '@shared/hooks/useDebounced';
import { useAccount } from '@shared/session/useSession';

import { profileService } from '../services/profileService';

/** Undefined while the handle is still being typed, is not valid, or is being checked. */
export function useHandleAvailability(typed: string): boolean | undefined {
  const account = useAccount();
  const settled = useDebounced(typed);
  const handle = handleSchema.safeParse(settled).data;

  const { data } = useQuery({
    queryKey: ['handle', handle],
    queryFn: handle ? () => profileService.isHandleAvailable(account.api(), handle) : skipToken,
    staleTime: 0,
  });

  return typed === settled ? data : undefined;
}
