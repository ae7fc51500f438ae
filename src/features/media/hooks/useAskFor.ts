import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';

/** Asks for a permission, and after a refusal offers the way to the phone's settings. */
export function useAskFor(): (permission: 'camera' | 'gallery' | 'microphone') => Promise<boolean> {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const dialogs = useDialogs();

  return async permission => {
    if (await permissions.request(permission)) return true;

    dialogs.confirm({
      title: t(`media.denied.${permission}.title`),
      message: t(`media.denied.${permission}.message`),
      confirmLabel: t('common.openSettings'),
      variant: 'primary',
      onConfirm: () => void permissions.openSettings(),
    });
    return false;
  };
}
