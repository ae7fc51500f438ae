import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteButton } from '@features/invites';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { SearchField } from '@shared/components/SearchField';
import type { ScreenProps } from '@shared/navigation/routes';

import { Circles } from '../components/Circles';
import { SearchResults } from '../components/SearchResults';

export function FriendsScreen({ navigation, route }: ScreenProps<'Friends'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const list = route.params?.list;

  return (
    <Screen>
      <Header title={t('friends.title')}>
        <InviteButton />
        <IconButton
          icon="contacts"
          label={t('friends.contacts.title')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </Header>

      <View className="px-4 pb-2">
        <SearchField label={t('friends.search')} value={typed} onChangeText={setTyped} />
      </View>
      {typed.trim() ? <SearchResults typed={typed} /> : <Circles key={list} opensOn={list} />}
    </Screen>
  );
}
