import type { Member } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { useDialogs, type MenuAction } from '@shared/components/Dialogs';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { useSession } from '@shared/session/useSession';

import { useGroupChange } from '../hooks/useGroupChange';
import { groupService } from '../services/groupService';

interface Props {
  groupId: string;
  member: Member;
  canManage: boolean;
}

export function GroupMemberRow({
  groupId,
  member: { profile, role },
  canManage,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const change = useGroupChange();
  const isSelf = profile.id === useSession().memberId;

  function viewProfile(): void {
    navigation.navigate('MemberProfile', { profileId: profile.id });
  }

  function askToRemove(): void {
    dialogs.confirm({
      title: t('groups.removeTitle', { name: profile.display_name }),
      message: t('groups.removeMessage'),
      confirmLabel: t('groups.remove'),
      onConfirm: () => change.mutate(api => groupService.remove(api, groupId, profile.id)),
    });
  }

  function open(): void {
    if (!canManage || isSelf) return viewProfile();

    const actions: MenuAction[] = [
      { label: t('groups.viewProfile'), icon: 'person', onPress: viewProfile },
    ];
    if (role !== 'admin') {
      actions.push({
        label: t('groups.makeAdmin'),
        icon: 'shield',
        onPress: () => change.mutate(api => groupService.makeAdmin(api, groupId, profile.id)),
      });
    }
    actions.push({
      label: t('groups.remove'),
      icon: 'person-remove',
      isDestructive: true,
      onPress: askToRemove,
    });

    dialogs.showMenu({ title: profile.display_name, actions });
  }

  return (
    <PersonRow
      profile={profile}
      title={isSelf ? t('messages.you') : profile.display_name}
      trailing={
        role === 'admin' && (
          <Text variant="badge" color="accent">
            {t('groups.admin')}
          </Text>
        )
      }
      disabled={change.isPending}
      onPress={open}
    />
  );
}
