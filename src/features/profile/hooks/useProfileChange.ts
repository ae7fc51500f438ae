import type { Profile, ProfileChanges } from '@tapri/contract';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { OWN_PROFILE_KEY, useSession } from '@shared/session/useSession';

import { profileService } from '../services/profileService';

/** Changes a setting on the member's own profile, and shows it at once. */
export function useProfileChange(): (changes: ProfileChanges) => void {
  const { api } = useSession();

  return useOptimisticMutation<Profile, ProfileChanges>({
    queryKey: OWN_PROFILE_KEY,
    mutationFn: changes => profileService.change(api, changes),
    predict: (profile, changes) => ({ ...profile, ...changes }),
  }).mutate;
}
