import { useTranslation } from 'react-i18next';

import { useDevice } from '@shared/device/useDevice';
import { useOfferSettings } from '@shared/hooks/useOfferSettings';

import { useCallEngine } from './useCallEngine';

/** An audio call has not asked for the camera yet, and goes on if it is denied. */
export function useTurnCameraOn(): () => Promise<void> {
  const { t } = useTranslation();
  const offerSettings = useOfferSettings();
  const { permissions } = useDevice();
  const { setSwitches } = useCallEngine();

  return async () => {
    if (await permissions.request('camera')) return setSwitches({ isCameraOn: true });

    offerSettings({
      title: t('calls.denied.camera.title'),
      message: t('calls.denied.camera.hint'),
    });
  };
}
