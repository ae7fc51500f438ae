import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@tapri/contract';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSubmitFailure } from '@shared/hooks/useSubmitFailure';
import { useAppNavigation } from '@shared/navigation/routes';
import { useAccount } from '@shared/session/useSession';

import { authService } from '../services/authService';

export interface SignInValues {
  identifier: string;
}

interface SignInForm {
  form: UseFormReturn<SignInValues>;
  submit: () => void;
}

export function useSignInForm(): SignInForm {
  const account = useAccount();
  const navigation = useAppNavigation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { identifier: '' },
  });
  const showFailure = useSubmitFailure(form);

  async function requestCode({ identifier }: SignInValues): Promise<void> {
    await authService.requestCode(account.api(), identifier);
    navigation.navigate('Code', { identifier });
  }

  function submit(): void {
    // The keyboard's key stays live while the button is busy, and a second code voids the first.
    if (!form.formState.isSubmitting) form.handleSubmit(requestCode)().catch(showFailure);
  }

  return { form, submit };
}
