import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { useToast } from '@shared/components/Toast';
import { useSession } from '@shared/session/useSession';

import { useStrangersAmong } from '../hooks/useCircle';
import { REQUEST } from '../store/kinds';

/** Sends a request to each of these people with whom the member has no tie yet. */
export function BefriendAllRow({ people }: { people: PublicProfile[] }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const toast = useToast();
  const strangers = useStrangersAmong(people);
  if (strangers.length === 0) return null;

  function requestAll(): void {
    for (const profile of strangers) outbox.add(REQUEST, { profile });
    toast.show(t('friends.all.asking', { count: strangers.length }));
  }

  return (
    <ListRow
      title={t('friends.all.add')}
      titleLines={2}
      subtitle={t('friends.all.hint', { count: strangers.length })}
      leading={<IconBadge icon="group-add" color="success" size={52} />}
      onPress={requestAll}
    />
  );
}
