import { useTranslation } from 'react-i18next';

import { useDialogs } from '../components/Dialogs';
import { useDevice } from '../device/useDevice';

/** Says why a denied permission is needed, and offers the way to the phone's settings. */
export function useOfferSettings(): (words: { title: string; message: string }) => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { permissions } = useDevice();

  return words =>
    dialogs.confirm({
      ...words,
      confirmLabel: t('common.openSettings'),
      variant: 'primary',
      onConfirm: () => void permissions.openSettings(),
    });
}
