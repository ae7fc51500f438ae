import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useToast } from '@shared/components/Toast';
import { useAccount, useOwnProfile, useSession } from '@shared/session/useSession';

import { accountService } from '../services/accountService';

export function useAccountDeletion(): { isDeleting: boolean; askToDelete: () => void } {
  const { t } = useTranslation();
  const { api } = useSession();
  const { handle } = useOwnProfile();
  const account = useAccount();
  const dialogs = useDialogs();
  const toast = useToast();

  const deletion = useMutation({
    mutationFn: () => accountService.deleteAccount(api),
    async onSuccess() {
      await account.signOut();
      toast.show(t('settings.deletion.done'));
    },
    onError: toast.showError,
  });

  function askToDelete(): void {
    dialogs.confirm({
      title: t('settings.deletion.askTitle', { handle }),
      message: t('settings.deletion.askMessage'),
      confirmLabel: t('settings.deletion.confirm'),
      onConfirm: () => deletion.mutate(),
    });
  }

  return { isDeleting: deletion.isPending, askToDelete };
}
