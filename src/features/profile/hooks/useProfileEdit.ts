import { zodResolver } from '@hookform/resolvers/zod';
import { newProfileSchema, type NewProfile, type ProfileChanges } from '@tapri/contract';
import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { useEditorExit } from '@shared/hooks/useDiscardGuard';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { OWN_PROFILE_KEY, useOwnProfile, useSession } from '@shared/session/useSession';

import type { Photo } from '../components/AvatarPicker';
import { profileService } from '../services/profileService';

interface ProfileEdit {
  control: Control<NewProfile>;
  photo: Photo;
  isSaving: boolean;
  setPhoto: (photo: Photo) => void;
  submit: () => void;
}

/** Edits the member's own profile, and closes its screen once that is saved. */
export function useProfileEdit(): ProfileEdit {
  const { api, device, queryClient } = useSession();
  const [{ display_name, handle, birth_date, bio, avatar_url }] = useState(useOwnProfile());
  const [photo, setPhoto] = useState<Photo>(avatar_url);
  const hasNewPhoto = photo !== avatar_url;

  const form = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: { display_name, handle, birth_date, bio },
  });
  const showFailure = useSubmitFailure(form);
  const close = useEditorExit(form.formState.isDirty || hasNewPhoto);

  async function save(fields: NewProfile): Promise<void> {
    // Only what changed here is sent, so that a change made on another device stands.
    const changes: ProfileChanges = pickBy(
      fields,
      (_value, name) => form.getFieldState(name).isDirty,
    );
    if (hasNewPhoto && typeof photo !== 'string')
      changes.avatar_id = photo && (await profileService.uploadAvatar(api, device, photo));

    queryClient.setQueryData(OWN_PROFILE_KEY, await profileService.change(api, changes));
    close();
  }

  return {
    control: form.control,
    photo,
    isSaving: form.formState.isSubmitting,
    setPhoto,
    submit: () => void form.handleSubmit(save)().catch(showFailure),
  };
}
