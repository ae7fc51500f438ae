import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { useAppNavigation } from '@shared/navigation/routes';
import { useSaved } from '@shared/session/useSaved';

import { useChecks } from '../hooks/useChecks';
import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { AccessCard } from './AccessCard';
import { OfferCard } from './OfferCard';

/** Offers notifications, and then to mend what would hold them back, each until it is refused. */
export function NotificationOffers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAllowed } = useNotificationAccess();
  const hasTrouble = useChecks().data?.some(({ state }) => state === 'bad');
  const [isRefused, setIsRefused] = useSaved('notificationsRefused', z.boolean());
  const [isCheckRefused, setIsCheckRefused] = useSaved('phoneCheckRefused', z.boolean());

  if (!isAllowed) return isRefused === null && <AccessCard onRefuse={() => setIsRefused(true)} />;
  if (!hasTrouble || isCheckRefused !== null) return null;

  return (
    <OfferCard
      icon="ring-volume"
      title={t('notifications.neverMiss.title')}
      reason={t('notifications.neverMiss.reason')}
      action={{
        label: t('notifications.neverMiss.check'),
        onPress: () => navigation.navigate('NeverMiss'),
      }}
      onRefuse={() => setIsCheckRefused(true)}
    />
  );
}
