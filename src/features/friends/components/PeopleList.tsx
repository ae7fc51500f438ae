import type { PublicProfile } from '@tapri/contract';
import type { ReactElement, ReactNode } from 'react';

import { List } from '@shared/components/List';
import { QueryView, type Loadable } from '@shared/components/QueryView';
import { useAppNavigation } from '@shared/navigation/routes';

import { FriendshipButtons } from './FriendshipButtons';
import { PersonRow } from './PersonRow';

interface Props {
  query: Loadable<PublicProfile[]>;
  empty: ReactElement;
}

export function PeopleList({ query, empty }: Props): ReactNode {
  const navigation = useAppNavigation();

  return (
    <QueryView query={query} skeleton="rows">
      {people => (
        <List
          data={people}
          keyExtractor={profile => profile.id}
          ListEmptyComponent={empty}
          renderItem={({ item: profile }) => (
            <PersonRow
              profile={profile}
              actions={<FriendshipButtons profile={profile} size="small" />}
              onPress={() => navigation.navigate('MemberProfile', { profileId: profile.id })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
