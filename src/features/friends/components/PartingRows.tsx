import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';

import { useRelation } from '../hooks/useCircle';
import { useFriendActions } from '../hooks/useFriendActions';

/** Unfriend and Block, each behind a question. */
export function PartingRows({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { kind, friendshipId } = useRelation(profile.id) ?? {};
  const actions = useFriendActions(profile);

  function ask(step: 'unfriend' | 'block', onConfirm: () => void): void {
    dialogs.confirm({
      title: t(`friends.${step}Title`, { name: profile.display_name }),
      message: t(`friends.${step}Message`),
      confirmLabel: t(`friends.${step}`),
      onConfirm,
    });
  }

  if (kind === 'blocked') return null;

  return (
    <RowGroup>
      {kind === 'friend' && friendshipId && (
        <ListRow
          title={t('friends.unfriend')}
          leading={<Icon name="person-remove" color="secondary" />}
          onPress={() => ask('unfriend', () => actions.end(friendshipId))}
        />
      )}
      <ListRow
        title={t('friends.block')}
        titleColor="danger"
        leading={<Icon name="block" color="danger" />}
        onPress={() => ask('block', actions.block)}
      />
    </RowGroup>
  );
}
