import { zodResolver } from '@hookform/resolvers/zod';
import { newProfileSchema, type NewProfile } from '@tapri/contract';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { LocalFile } from '@shared/device/media';
import { useDevice } from '@shared/device/useDevice';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useAccount } from '@shared/session/useSession';

import { profileService } from '../services/profileService';

interface ProfileSetup {
  form: UseFormReturn<NewProfile>;
  photo: LocalFile | null;
  setPhoto: (photo: LocalFile | null) => void;
  submit: () => void;
}

export function useProfileSetup(token: string): ProfileSetup {
  const account = useAccount();
  const device = useDevice();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const form = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: { display_name: '', handle: '', birth_date: '' },
  });
  const showFailure = useSubmitFailure(form);

  async function save(fields: NewProfile): Promise<void> {
    const api = account.api();
    const avatar_id = photo ? await profileService.uploadAvatar(api, device, photo) : undefined;
    const profile = await profileService.create(api, { ...fields, avatar_id });

    await account.signIn({ token, profile });
  }

  return { form, photo, setPhoto, submit: () => void form.handleSubmit(save)().catch(showFailure) };
}
