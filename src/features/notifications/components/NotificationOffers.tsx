import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useDevice } from '@shared/device/useDevice';
import { useSaved } from '@shared/session/useSaved';

import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { useStayConnected } from '../hooks/usePreferences';
import { AccessCard } from './AccessCard';
import { OfferCard } from './OfferCard';

/** Offers notifications and then "Stay connected", each until the member has chosen. */
export function NotificationOffers(): ReactNode {
  const { t } = useTranslation();
  const { foregroundService } = useDevice();
  const { isAllowed } = useNotificationAccess();
  const [isRefused, setIsRefused] = useSaved('notificationsRefused', z.boolean());
  const [staysConnected, setStaysConnected] = useStayConnected();

  if (!isAllowed) return isRefused === null && <AccessCard onRefuse={() => setIsRefused(true)} />;
  if (!foregroundService.isAvailable || staysConnected !== null) return null;

  return (
    <OfferCard
      icon="ring-volume"
      title={t('notifications.offer.title')}
      reason={t('notifications.offer.reason')}
      action={{
        label: t('notifications.stayConnected.title'),
        onPress: () => setStaysConnected(true),
      }}
      onRefuse={() => setStaysConnected(false)}
    />
  );
}
