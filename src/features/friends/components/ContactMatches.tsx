import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { EmptyState } from '@shared/components/EmptyState';
import { PermissionDenied } from '@shared/components/PermissionDenied';
import { ScrollBody } from '@shared/components/ScrollBody';

import { useContactMatch } from '../hooks/usePeople';
import { PeopleList } from './PeopleList';

export function ContactMatches(): ReactNode {
  const { t } = useTranslation();
  const match = useContactMatch();
  const check = (): void => match.mutate();

  if (match.isIdle) {
    return (
      <ScrollBody>
        <EmptyState
          icon="contacts"
          title={t('friends.contacts.askTitle')}
          hint={t('friends.contacts.askHint')}
          action={{ label: t('friends.contacts.agree'), onPress: check }}
        />
      </ScrollBody>
    );
  }

  if (match.data === 'denied') {
    return (
      <ScrollBody>
        <PermissionDenied
          icon="contacts"
          title={t('friends.contacts.deniedTitle')}
          hint={t('friends.contacts.deniedHint')}
        />
        <Button variant="quiet" label={t('friends.contacts.checkAgain')} onPress={check} />
      </ScrollBody>
    );
  }

  return (
    <PeopleList
      query={{ data: match.data, error: match.error, refetch: check }}
      empty={
        <EmptyState
          icon="contacts"
          title={t('friends.contacts.empty')}
          hint={t('friends.contacts.emptyHint')}
        />
      }
    />
  );
}
