import { skipToken, useQuery } from '@tanstack/react-query';
import { DELETED_NAME } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { nullIfNotFound } from '@shared/services/apiError';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { peopleService } from '../services/peopleService';
import { PEOPLE_KEY } from './usePeople';

/** The name of someone who is known to have been a member, such as the sender of a message. */
export function useNameOf(profileId: string | undefined): string | undefined {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: [...PEOPLE_KEY, 'name', profileId],
    queryFn: profileId ? () => fetchName(api, profileId) : skipToken,
  }).data;
}

async function fetchName(api: Api, profileId: string): Promise<string> {
  const profile = await peopleService.get(api, profileId).catch(nullIfNotFound);

  return profile?.display_name ?? DELETED_NAME;
}
