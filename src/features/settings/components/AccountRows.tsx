import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { useAppNavigation } from '@shared/navigation/routes';

import { useAskToSignOut } from '../hooks/useAskToSignOut';
import { LinkRow } from './LinkRow';

/** The rows that a suspended member keeps too. `children` join the first group. */
export function AccountRows({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askToSignOut = useAskToSignOut();

  return (
    <>
      <RowGroup>
        <LinkRow
          icon="download"
          color="violet"
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('DownloadData')}
        />
        <LinkRow
          icon="help"
          color="blue"
          title={t('settings.help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        {children}
      </RowGroup>

      <RowGroup>
        <ListRow
          title={t('settings.signOut')}
          leading={<IconBadge icon="logout" color="secondary" size={36} />}
          onPress={askToSignOut}
        />
        <LinkRow
          icon="delete-forever"
          color="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
