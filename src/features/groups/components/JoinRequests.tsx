import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useAppNavigation } from '@shared/navigation/routes';

import { useGroupChange } from '../hooks/useGroupChange';
import { useAskers } from '../hooks/useGroupLink';
import { groupService } from '../services/groupService';
import { linkService } from '../services/linkService';

export function JoinRequests({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const askers = useAskers(groupId);
  if (askers.length === 0) return null;

  return (
    <Section title={t('groups.askers.title')}>
      <RowGroup>
        {askers.map(asker => (
          <AskerRow key={asker.id} groupId={groupId} asker={asker} />
        ))}
      </RowGroup>
    </Section>
  );
}

function AskerRow({ groupId, asker }: { groupId: string; asker: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mutate, isPending } = useGroupChange();

  return (
    <PersonRow
      profile={asker}
      onPress={() => navigation.navigate('MemberProfile', { profileId: asker.id })}
      actions={
        <>
          <Button
            size="small"
            label={t('groups.askers.approve')}
            disabled={isPending}
            onPress={() => mutate(api => groupService.add(api, groupId, [asker.id]))}
          />
          <IconButton
            icon="close"
            variant="tonal"
            label={t('friends.decline')}
            disabled={isPending}
            onPress={() => mutate(api => linkService.decline(api, groupId, asker.id))}
          />
        </>
      }
    />
  );
}
