import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { ModerationRow } from '@features/moderation';
import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import type { ScreenProps } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';

import { AccountRows } from '../components/AccountRows';
import { LinkRow } from '../components/LinkRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const profile = useOwnProfile();

  return (
    <Screen>
      <Header title={t('settings.title')} />

      <ScrollBody>
        <RowGroup>
          <PersonRow
            profile={profile}
            trailing={<Icon name="edit" color="accent" label={t('profile.edit')} />}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <LinkRow
            icon="qr-code"
            color="accent"
            title={t('profile.page.code')}
            onPress={() => navigation.navigate('MemberProfile', { profileId: profile.id })}
          />
        </RowGroup>

        <ModerationRow />

        <RowGroup>
          <LinkRow
            icon="lock"
            color="success"
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon="notifications"
            color="accent"
            title={t('notifications.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <LinkRow
            icon="data-usage"
            color="violet"
            title={t('media.data.title')}
            onPress={() => navigation.navigate('DataAndStorage')}
          />
          <LinkRow
            icon="translate"
            color="pink"
            title={t('settings.language.title')}
            onPress={() => navigation.navigate('Language')}
          />
          <LinkRow
            icon="devices"
            color="blue"
            title={t('settings.devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
          <LinkRow
            icon="gavel"
            color="violet"
            title={t('moderation.standing.title')}
            onPress={() => navigation.navigate('Standing')}
          />
        </RowGroup>

        <AccountRows>
          <LinkRow
            icon="info"
            color="pink"
            title={t('settings.about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </AccountRows>
      </ScrollBody>
    </Screen>
  );
}
