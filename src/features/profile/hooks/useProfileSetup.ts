import { zodResolver } from '@hookform/resolvers/zod';
import { newProfileSchema, type NewProfile } from '@tapri/contract';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { LocalFile } from '@shared/device/media';
import { useDevice } from '@shared/device/useDevice';
import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { shrink } from '@shared/services/shrink';
import { uploadFile } from '@shared/services/upload';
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
  const { files, shrinker } = useDevice();
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const form = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: { display_name: '', handle: '', birth_date: '' },
  });
  const showFailure = useSubmitFailure(form);

  async function save(fields: NewProfile): Promise<void> {
    const avatar =
      photo && (await uploadFile(account.api(), files, { file: await shrink(shrinker, photo) }));
    const profile = await profileService.create(account.api(), {
      ...fields,
      avatar_id: avatar?.id,
    });

    await account.signIn({ token, profile });
  }

  return { form, photo, setPhoto, submit: () => void form.handleSubmit(save)().catch(showFailure) };
}
