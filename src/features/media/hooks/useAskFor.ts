import { useTranslation } from 'react-i18next';

import { useDevice } from '@shared/device/useDevice';
import { useOfferSettings } from '@shared/hooks/useOfferSettings';

/** Asks for a permission, and after a refusal offers the way to the phone's settings. */
export function useAskFor(): (permission: 'camera' | 'gallery' | 'microphone') => Promise<boolean> {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const offerSettings = useOfferSettings();

  return async permission => {
    if (await permissions.request(permission)) return true;

    offerSettings({
      title: t(`media.denied.${permission}.title`),
      message: t(`media.denied.${permission}.message`),
    });
    return false;
  };
}
