import { zodResolver } from '@hookform/resolvers/zod';
import { newProfileSchema, type NewProfile } from '@tapri/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useAccount } from '@shared/session/useSession';

import { profileService } from '../services/profileService';

interface ProfileSetup {
  form: UseFormReturn<NewProfile>;
  submit: () => void;
}

export function useProfileSetup(token: string): ProfileSetup {
  const account = useAccount();
  const form = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: { display_name: '', handle: '', birth_date: '' },
  });
  const showFailure = useSubmitFailure(form);

  async function save(fields: NewProfile): Promise<void> {
    const profile = await profileService.create(account.api(), fields);
    await account.signIn({ token, profile });
  }

  return { form, submit: () => void form.handleSubmit(save)().catch(showFailure) };
}
