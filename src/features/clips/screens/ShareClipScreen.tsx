import { without } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSendPost } from '@features/chats';
import { Avatar } from '@shared/components/Avatar';
import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { Header } from '@shared/components/Header';
import { List } from '@shared/components/List';
import { ListRow } from '@shared/components/ListRow';
import { Note } from '@shared/components/Note';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import { useToast } from '@shared/components/Toast';
import type { ScreenProps } from '@shared/navigation/routes';

import { useDestinations, type Destination } from '../hooks/useDestinations';

export function ShareClipScreen({ route }: ScreenProps<'ShareClip'>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const sendPost = useSendPost();
  const [typed, setTyped] = useState('');
  const [sentIds, setSentIds] = useState<string[]>([]);
  const destinations = useDestinations(typed);

  function send({ id, to }: Destination): void {
    setSentIds(ids => [...ids, id]);

    sendPost(to, { post_id: route.params.postId }).catch((error: unknown) => {
      setSentIds(ids => without(ids, id));
      toast.showError(error);
    });
  }

  function renderRow({ item }: { item: Destination }): ReactElement {
    const state = sentIds.includes(item.id) ? 'sent' : 'send';

    return (
      <ListRow
        title={item.display_name}
        subtitle={item.handle ? `@${item.handle}` : t('clips.group')}
        leading={<Avatar of={item} />}
        actions={
          <Button
            size="small"
            variant={state === 'sent' ? 'secondary' : 'primary'}
            label={t(`clips.${state}`)}
            aria-label={t(`clips.${state}To`, { name: item.display_name })}
            disabled={state === 'sent'}
            onPress={() => send(item)}
          />
        }
      />
    );
  }

  return (
    <Screen>
      <Header title={t('clips.shareTitle')} />
      <View className="gap-3 px-4 pb-2">
        <SearchField label={t('clips.search')} value={typed} onChangeText={setTyped} />
        <Note>{t('clips.shareNote')}</Note>
      </View>

      <QueryView query={destinations} skeleton="rows">
        {items => (
          <List
            data={items}
            keyExtractor={item => item.id}
            renderItem={renderRow}
            ListEmptyComponent={
              <EmptyState
                icon="group"
                title={t('friends.noFriends')}
                hint={t('friends.noFriendsHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
