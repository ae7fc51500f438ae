import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { useAppNavigation } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';

/** The way into the queue, which only a moderator sees. */
export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useOwnProfile();

  if (role !== 'moderator') return null;

  return (
    <RowGroup>
      <ListRow
        title={t('moderation.queue')}
        leading={<Icon name="shield" color="secondary" />}
        onPress={() => navigation.navigate('Moderation')}
      />
    </RowGroup>
  );
}
