import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';

import { useCallEngine } from './useCallEngine';

/** An audio call has not asked for the camera yet, and goes on if it is denied. */
export function useTurnCameraOn(): () => Promise<void> {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { permissions } = useDevice();
  const { setSwitches } = useCallEngine();

  return async () => {
    if (await permissions.request('camera')) return setSwitches({ isCameraOn: true });

    dialogs.confirm({
      title: t('calls.denied.camera.title'),
      message: t('calls.denied.camera.hint'),
      confirmLabel: t('common.openSettings'),
      variant: 'primary',
      onConfirm: () => void permissions.openSettings(),
    });
  };
}
