import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { ModerationRow } from '@features/moderation';
import { useDialogs } from '@shared/components/Dialogs';
import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useAppNavigation } from '@shared/navigation/routes';
import { useAccount, useOwnProfile } from '@shared/session/useSession';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const dialogs = useDialogs();
  const profile = useOwnProfile();

  function askToSignOut(): void {
    dialogs.confirm({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      onConfirm: () => void account.signOut(),
    });
  }

  return (
    <Screen>
      <Header title={t('settings.title')} />

      <ScrollBody>
        <RowGroup>
          <PersonRow profile={profile} />
        </RowGroup>
        <ModerationRow />
        <RowGroup>
          <ListRow
            title={t('notifications.title')}
            leading={<Icon name="notifications" color="secondary" />}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            title={t('settings.signOut')}
            leading={<Icon name="logout" color="secondary" />}
            onPress={askToSignOut}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
