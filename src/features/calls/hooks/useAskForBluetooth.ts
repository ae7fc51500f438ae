import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { useDevice } from '@shared/device/useDevice';
import { useOfferSettings } from '@shared/hooks/useOfferSettings';

/** Says why a headset needs a permission and asks. After a denial it offers the way to settings. */
export function useAskForBluetooth(): () => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const offerSettings = useOfferSettings();
  const { callAudio } = useDevice();

  async function ask(): Promise<void> {
    await callAudio.askForHeadsets();
    if (!callAudio.routes.getState().lacksBluetoothAccess) return;

    offerSettings({
      title: t('calls.bluetooth.title'),
      message: t('calls.bluetooth.denied'),
    });
  }

  return () =>
    dialogs.confirm({
      title: t('calls.bluetooth.title'),
      message: t('calls.bluetooth.reason'),
      confirmLabel: t('calls.bluetooth.continue'),
      variant: 'primary',
      onConfirm: () => void ask(),
    });
}
