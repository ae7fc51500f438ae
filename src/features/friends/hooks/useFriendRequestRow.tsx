import { useTranslation } from 'react-i18next';

import { Avatar } from '@shared/components/Avatar';
import { useAppNavigation } from '@shared/navigation/routes';
import type { TodayRow } from '@shared/today/todayRow';

import { AcceptButton } from '../components/AcceptButton';
import { useCircle } from './useCircle';

export function useFriendRequestRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askers = useCircle('received').data ?? [];
  const [asker] = askers;
  if (!asker) return null;

  return {
    id: 'friendRequest',
    leading: <Avatar of={asker} size="small" />,
    title: asker.display_name,
    subtitle: t('friends.today.asks', { count: askers.length }),
    onPress: () => navigation.navigate('Friends', { list: 'received' }),
    button: <AcceptButton profile={asker} />,
  };
}
