import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStandingIn } from '@features/bills';
import { useDialogs } from '@shared/components/Dialogs';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';
import { useAppNavigation } from '@shared/navigation/routes';
import type { Api } from '@shared/services/api';
import { useSession } from '@shared/session/useSession';

import { useGroupChange } from '../hooks/useGroupChange';
import { groupService } from '../services/groupService';

export function LeaveGroupRow({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const change = useGroupChange();
  const standing = useStandingIn(groupId);

  async function leave(api: Api): Promise<void> {
    await groupService.remove(api, groupId, memberId);
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Chats' });
  }

  function ask(): void {
    dialogs.confirm({
      title: t('groups.leaveTitle'),
      message: standing ? t('groups.leaveUnsettled', { standing }) : t('groups.leaveMessage'),
      confirmLabel: t('groups.leave'),
      onConfirm: () => change.mutate(leave),
    });
  }

  return (
    <ListRow
      title={t('groups.leave')}
      titleColor="danger"
      leading={<Icon name="logout" color="danger" />}
      disabled={change.isPending}
      onPress={ask}
    />
  );
}
