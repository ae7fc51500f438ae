import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@shared/components/CountBadge';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { useAppNavigation } from '@shared/navigation/routes';
import { useOwnProfile } from '@shared/session/useSession';

import { useQueueSize } from '../hooks/useQueue';

/** The way into the queue, which only a moderator sees. */
export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role } = useOwnProfile();
  const { cases, appeals } = useQueueSize();
  const count = cases + appeals;

  if (role !== 'moderator') return null;

  return (
    <RowGroup>
      <ListRow
        title={t('moderation.queue')}
        leading={<IconBadge icon="shield" color="accent" size={36} />}
        trailing={<CountBadge count={count} label={t('moderation.waiting', { count })} />}
        onPress={() => navigation.navigate('Moderation')}
      />
    </RowGroup>
  );
}
