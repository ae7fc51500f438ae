import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useAccount } from '@shared/session/useSession';

export function useAskToSignOut(): () => void {
  const { t } = useTranslation();
  const account = useAccount();
  const dialogs = useDialogs();

  return () =>
    dialogs.confirm({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => void account.signOut(),
    });
}
