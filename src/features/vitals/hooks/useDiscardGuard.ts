import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useAppNavigation } from '@shared/navigation/routes';

/** Asks before the member leaves a screen with changes that are not saved. */
export function useDiscardGuard(hasChanges: boolean): void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  usePreventRemove(hasChanges, ({ data }) =>
    dialogs.confirm({
      title: t('vitals.discard.title'),
      message: t('vitals.discard.message'),
      confirmLabel: t('vitals.discard.confirm'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
