import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@shared/components/Toast';
import { useAccount } from '@shared/session/useSession';

import { authService } from '../services/authService';

const WAIT_SECONDS = 30;

interface ResendCode {
  secondsLeft: number;
  isSending: boolean;
  resend: () => void;
}

export function useResendCode(identifier: string): ResendCode {
  const { t } = useTranslation();
  const account = useAccount();
  const toast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);

  // The wait follows the clock, because timers stop while the member is reading their inbox.
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const request = useMutation({
    mutationFn: () => authService.requestCode(account.api(), identifier),
    onError: toast.showError,
    onSuccess() {
      setSentAt(Date.now());
      toast.show(t('auth.resent'));
    },
  });
  const secondsWaited = Math.max(0, Math.round((now - sentAt) / 1000));

  return {
    secondsLeft: Math.max(0, WAIT_SECONDS - secondsWaited),
    isSending: request.isPending,
    resend: () => request.mutate(),
  };
}
