import { MAX_GROUP_MEMBERS } from '@tapri/contract';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BefriendAllRow } from '@features/friends';
import type { Chat } from '@features/messages';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { Section } from '@shared/components/Section';
import { useAppNavigation } from '@shared/navigation/routes';

import { GroupMemberRow } from './GroupMemberRow';

export function GroupMembers({ group, isAdmin }: { group: Chat; isAdmin: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = sortBy(group.members, [
    'role',
    member => member.profile.display_name.toLowerCase(),
  ]);

  return (
    <Section title={t('groups.members', { count: members.length })}>
      <RowGroup>
        {isAdmin && (
          <ListRow
            title={t('groups.link.open')}
            titleLines={2}
            leading={<IconBadge icon="qr-code-2" size={52} />}
            onPress={() => navigation.navigate('GroupLink', { conversationId: group.id })}
          />
        )}
        {isAdmin && members.length < MAX_GROUP_MEMBERS && (
          <ListRow
            title={t('groups.add')}
            leading={<IconBadge icon="person-add" size={52} />}
            onPress={() => navigation.navigate('AddMembers', { conversationId: group.id })}
          />
        )}
        <BefriendAllRow people={members.map(member => member.profile)} />
        {members.map(member => (
          <GroupMemberRow
            key={member.profile_id}
            groupId={group.id}
            member={member}
            canManage={isAdmin}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
