import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { IconBadge } from '@shared/components/IconBadge';
import { useDevice } from '@shared/device/useDevice';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSaved } from '@shared/session/useSaved';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { useNotificationAccess } from './useNotificationAccess';

/** A newcomer's step. It asks, and after a refusal links to the phone's settings. */
export function useAllowNotificationsRow(): TodayRow | null {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const navigation = useAppNavigation();
  const { isAllowed, hasAsked, ask } = useNotificationAccess();
  const [isRefused] = useSaved('notificationsRefused', z.boolean());
  if (isAllowed !== false || isRefused !== null) return null;

  return {
    id: 'allowNotifications',
    leading: <IconBadge icon="notifications-active" color="pink" />,
    title: t('notifications.access.title'),
    subtitle: t('notifications.access.reason'),
    onPress: () => navigation.navigate('NotificationSettings'),
    button: (
      <TodayButton
        label={t('notifications.access.ask')}
        onPress={hasAsked ? () => void permissions.openSettings() : ask}
      />
    ),
  };
}
