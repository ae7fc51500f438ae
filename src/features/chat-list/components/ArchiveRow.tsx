import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { unreadCountOf, useChatList } from '@features/messages';
import { CountBadge } from '@shared/components/CountBadge';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { useAppNavigation } from '@shared/navigation/routes';

/** The way to the archived chats, while there are any. */
export function ArchiveRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: archived = [] } = useChatList('archived');
  const count = archived.filter(chat => unreadCountOf(chat) > 0).length;

  if (archived.length === 0) return null;

  return (
    <ListRow
      title={t('chatList.views.archived.label')}
      titleColor="secondary"
      leading={
        <View className="w-[52px] items-center">
          <Icon name="archive" color="secondary" />
        </View>
      }
      trailing={<CountBadge count={count} label={t('chatList.unread', { count })} />}
      onPress={() => navigation.navigate('Archived')}
    />
  );
}
