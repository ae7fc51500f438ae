import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { useAppNavigation } from '@shared/navigation/routes';
import { TodayButton } from '@shared/today/TodayButton';
import type { TodayRow } from '@shared/today/todayRow';

import { useCircle } from './useCircle';

export function useFindFriendsRow(): TodayRow | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const friends = useCircle('friend').data;
  if (friends?.length !== 0) return null;

  const open = (): void => navigation.navigate('Friends');

  return {
    id: 'findFriends',
    leading: <IconBadge icon="person-search" color="blue" />,
    title: t('friends.today.findFriends'),
    subtitle: t('friends.today.findFriendsHint'),
    onPress: open,
    button: <TodayButton label={t('friends.today.find')} onPress={open} />,
  };
}
