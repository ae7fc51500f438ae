import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@shared/device/useDevice';

import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { OfferCard } from './OfferCard';

/** While notifications are off, says why they matter. It asks, and then links to settings. */
export function AccessCard({ onRefuse }: { onRefuse?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { isAllowed, hasAsked, ask } = useNotificationAccess();

  if (isAllowed !== false) return null;

  return hasAsked ? (
    <OfferCard
      icon="notifications-off"
      title={t('notifications.denied.title')}
      reason={t('notifications.denied.reason')}
      action={{ label: t('common.openSettings'), onPress: () => void permissions.openSettings() }}
      onRefuse={onRefuse}
    />
  ) : (
    <OfferCard
      icon="notifications-active"
      title={t('notifications.access.title')}
      reason={t('notifications.access.reason')}
      action={{ label: t('notifications.access.ask'), onPress: ask }}
      onRefuse={onRefuse}
    />
  );
}
