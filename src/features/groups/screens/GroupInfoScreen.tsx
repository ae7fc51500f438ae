import { MAX_GROUP_MEMBERS } from '@tapri/contract';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatActionRows } from '@features/chat-list';
import { ChatScreenFrame, memberOf, type Chat } from '@features/messages';
import { Header } from '@shared/components/Header';
import { IconBadge } from '@shared/components/IconBadge';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import { useAppNavigation, type ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { GroupMemberRow } from '../components/GroupMemberRow';
import { GroupTitle } from '../components/GroupTitle';
import { LeaveGroupRow } from '../components/LeaveGroupRow';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactNode {
  return (
    <ChatScreenFrame chatId={route.params.conversationId}>
      {group => <GroupInfo group={group} />}
    </ChatScreenFrame>
  );
}

function GroupInfo({ group }: { group: Chat }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = memberOf(group, useSession().memberId)?.role === 'admin';
  const members = sortBy(group.members, [
    'role',
    member => member.profile.display_name.toLowerCase(),
  ]);

  return (
    <>
      <Header title={t('groups.info')} />

      <ScrollBody>
        <GroupTitle group={group} canRename={isAdmin} />
        <ChatActionRows chat={group} />
        <Section title={t('groups.members', { count: members.length })}>
          <RowGroup>
            {isAdmin && members.length < MAX_GROUP_MEMBERS && (
              <ListRow
                title={t('groups.add')}
                leading={<IconBadge icon="person-add" size={52} />}
                onPress={() => navigation.navigate('AddMembers', { conversationId: group.id })}
              />
            )}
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
        <RowGroup>
          <LeaveGroupRow groupId={group.id} />
        </RowGroup>
      </ScrollBody>
    </>
  );
}
