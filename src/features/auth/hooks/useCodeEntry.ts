import { useMutation } from '@tanstack/react-query';
import { CODE_LENGTH, withPlainDigits } from '@tapri/contract';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';

import { useDevice } from '@shared/device/useDevice';
import { isTemporary } from '@shared/services/apiError';
import { useAccount } from '@shared/session/useSession';

import { authService } from '../services/authService';

interface CodeEntry {
  code: string;
  isComplete: boolean;
  isChecking: boolean;
  error: Error | null;
  /** Takes what was typed, pasted or autofilled, and checks it once it is a whole code. */
  enter: (text: string) => void;
  submit: () => void;
}

export function useCodeEntry(identifier: string): CodeEntry {
  const account = useAccount();
  const { info } = useDevice();
  const [code, setCode] = useState('');
  const [attempt_id] = useState(() => uuid());

  const check = useMutation({
    async mutationFn(whole: string) {
      const attempt = { identifier, code: whole, device_name: info.name, attempt_id };

      await account.signIn(await authService.verifyCode(account.api(), attempt));
    },
    onError(error) {
      if (!isTemporary(error)) setCode('');
    },
  });

  function enter(text: string): void {
    if (check.isPending) return;
    const digits = withPlainDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);

    setCode(digits);
    if (digits.length === CODE_LENGTH) check.mutate(digits);
    else check.reset();
  }

  return {
    code,
    isComplete: code.length === CODE_LENGTH,
    isChecking: check.isPending,
    error: check.error,
    enter,
    submit: () => enter(code),
  };
}
