import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileChange } from '@features/profile';
import { Header } from '@shared/components/Header';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SwitchRow } from '@shared/components/SwitchRow';
import type { ScreenProps } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';

import { LinkRow } from '../components/LinkRow';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const change = useProfileChange();

  return (
    <Screen>
      <Header title={t('settings.privacy.title')} />

      <ScrollBody>
        <RowGroup>
          <SwitchRow
            title={t('settings.privacy.lastSeen')}
            hint={t('settings.privacy.lastSeenHint')}
            isOn={profile.show_last_seen}
            onChange={show_last_seen => change({ show_last_seen })}
          />
          <SwitchRow
            title={t('settings.privacy.findable')}
            hint={t('settings.privacy.findableHint')}
            isOn={profile.findable_by_number}
            onChange={findable_by_number => change({ findable_by_number })}
          />
        </RowGroup>

        <RowGroup>
          <LinkRow
            icon="star"
            color="success"
            title={t('posts.audiences.close_friends')}
            onPress={() => navigation.navigate('CloseFriends')}
          />
          <LinkRow
            icon="block"
            color="danger"
            title={t('settings.privacy.blocked')}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
