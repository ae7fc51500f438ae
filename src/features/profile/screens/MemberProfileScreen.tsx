import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePublicProfile } from '@features/friends';
import { Avatar } from '@shared/components/Avatar';
import { Header } from '@shared/components/Header';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { Text } from '@shared/components/Text';
import type { ScreenProps } from '@shared/navigation/routes';

import { MemberActions } from '../components/MemberActions';
import { MemberPosts } from '../components/MemberPosts';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactNode {
  const query = usePublicProfile(route.params.profileId);

  return (
    <Screen>
      <Header />

      <QueryView query={query} skeleton="rows">
        {profile => (
          <MemberPosts profileId={profile.id}>
            <View className="items-center gap-1">
              <Avatar of={profile} size="large" />
              <Text role="heading" variant="display" className="pt-3 text-center">
                {profile.display_name}
              </Text>
              <Text color="secondary">@{profile.handle}</Text>
            </View>
            <MemberActions profile={profile} />
          </MemberPosts>
        )}
      </QueryView>
    </Screen>
  );
}
