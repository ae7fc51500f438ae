import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PublicProfile } from '@tapri/contract';

import { useDevice } from '@shared/device/useDevice';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useSession } from '@shared/session/useSession';

import { peopleService } from '../services/peopleService';
import type { Relation } from '../store/relations';
import { RELATIONS_KEY } from './useCircle';

export const PEOPLE_KEY = ['people'];

export function usePublicProfile(
  profileId: string | undefined,
): UseQueryResult<PublicProfile & { bio?: string }> {
  const { api, queryClient } = useSession();

  return useQuery<PublicProfile>({
    queryKey: [...PEOPLE_KEY, profileId],
    queryFn: profileId ? () => peopleService.get(api, profileId) : skipToken,
    // A friend is already on the phone, and so shows at once and offline.
    initialData: () =>
      queryClient
        .getQueryData<Relation[]>(RELATIONS_KEY)
        ?.find(({ profile }) => profile.id === profileId)?.profile,
    initialDataUpdatedAt: 0,
  });
}

export function useHandleSearch(typed: string): UseQueryResult<PublicProfile[]> {
  const { api } = useSession();
  const start = useDebounced(typed);

  return useQuery({
    queryKey: [...PEOPLE_KEY, 'search', start],
    queryFn: () => peopleService.search(api, start),
    placeholderData: keepPreviousData,
  });
}

/** A mutation, not a query, because the address book is read only when the member says so. */
export function useContactMatch(): UseMutationResult<PublicProfile[] | 'denied', Error, void> {
  const { api } = useSession();
  const { permissions, contacts } = useDevice();

  return useMutation({
    async mutationFn() {
      if (!(await permissions.request('contacts'))) return 'denied';

      return peopleService.matchNumbers(api, await contacts.readPhoneNumbers());
    },
  });
}
