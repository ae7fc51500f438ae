import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DirectChatRows } from '@features/chat-list';
import { usePublicProfile } from '@features/friends';
import { InviteButton } from '@features/invites';
import { Header } from '@shared/components/Header';
import { IconButton } from '@shared/components/IconButton';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { useAppNavigation, type ScreenProps } from '@shared/navigation/routes';
import { useOwnProfile, useSession } from '@shared/session/useSession';

import { MemberActions } from '../components/MemberActions';
import { MemberMenu } from '../components/MemberMenu';
import { MemberPosts } from '../components/MemberPosts';
import { OwnCode } from '../components/OwnCode';
import { Portrait } from '../components/Portrait';
import { SharedGroups } from '../components/SharedGroups';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactNode {
  const { memberId } = useSession();
  const { profileId } = route.params;

  return <Screen>{profileId === memberId ? <Own /> : <Another profileId={profileId} />}</Screen>;
}

function Own(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useOwnProfile();

  return (
    <>
      <Header>
        <InviteButton />
        <IconButton
          icon="edit"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Header>

      <MemberPosts profileId={profile.id}>
        <Portrait profile={profile} />
        <OwnCode />
      </MemberPosts>
    </>
  );
}

function Another({ profileId }: { profileId: string }): ReactNode {
  const query = usePublicProfile(profileId);

  return (
    <>
      <Header>{query.data && <MemberMenu profile={query.data} />}</Header>

      <QueryView query={query} skeleton="rows">
        {profile => (
          <MemberPosts profileId={profileId}>
            <Portrait profile={profile} />
            <MemberActions profile={profile} />
            <SharedGroups profileId={profileId} />
            <DirectChatRows profileId={profileId} />
          </MemberPosts>
        )}
      </QueryView>
    </>
  );
}
