import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useAccount, useSession } from '@shared/session/useSession';

const WORTH_A_WARNING = ['message', 'post', 'comment', 'checkIn', 'change', 'draft'] as const;

export function useAskToSignOut(): () => void {
  const { t } = useTranslation();
  const { outbox, drafts } = useSession();
  const account = useAccount();
  const dialogs = useDialogs();

  function describeLoss(): string {
    const counts = { ...outbox.count(), draft: drafts.count() };
    const waiting = WORTH_A_WARNING.filter(what => counts[what]).map(what =>
      t(`settings.unsent.${what}`, { count: counts[what] ?? 0 }),
    );

    return waiting.length > 0
      ? t('settings.signOutLoses', { waiting: waiting.join(', ') })
      : t('settings.signOutMessage');
  }

  return () =>
    dialogs.confirm({
      title: t('settings.signOutTitle'),
      message: describeLoss(),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => void account.signOut(),
    });
}
