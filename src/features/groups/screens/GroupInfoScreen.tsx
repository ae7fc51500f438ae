import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatActionRows } from '@features/chat-list';
import { ChatScreenFrame, memberOf, type Chat } from '@features/messages';
import { useReportAction } from '@features/moderation';
import { Header } from '@shared/components/Header';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { ListRow } from '@shared/components/ListRow';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { useAppNavigation, type ScreenProps } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { GroupMembers } from '../components/GroupMembers';
import { GroupTitle } from '../components/GroupTitle';
import { JoinRequests } from '../components/JoinRequests';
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
  const report = useReportAction()({ target_type: 'group', target_id: group.id });
  const isAdmin = memberOf(group, useSession().memberId)?.role === 'admin';

  return (
    <>
      <Header title={t('groups.info')}>
        {isAdmin && (
          <IconButton
            icon="edit"
            label={t('groups.edit')}
            onPress={() => navigation.navigate('EditGroup', { conversationId: group.id })}
          />
        )}
      </Header>

      <ScrollBody>
        <GroupTitle group={group} />
        {isAdmin && <JoinRequests groupId={group.id} />}
        <ChatActionRows chat={group} />
        <GroupMembers group={group} isAdmin={isAdmin} />
        <RowGroup>
          <ListRow
            title={report.label}
            leading={<Icon name={report.icon} color="secondary" />}
            onPress={report.onPress}
          />
          <LeaveGroupRow groupId={group.id} />
        </RowGroup>
      </ScrollBody>
    </>
  );
}
