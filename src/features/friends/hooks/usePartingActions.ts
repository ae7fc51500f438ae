import type { PublicProfile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDialogs, type MenuAction } from '@shared/components/Dialogs';

import { useRelation } from './useCircle';
import { useFriendActions } from './useFriendActions';

/** A menu's Unfriend and Block, each behind a question. */
export function usePartingActions(profile: PublicProfile): MenuAction[] {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  const { kind, friendshipId } = useRelation(profile.id) ?? {};
  const actions = useFriendActions(profile);

  function askingFirst(step: 'unfriend' | 'block', onConfirm: () => void): MenuAction {
    return {
      label: t(`friends.${step}`),
      icon: step === 'block' ? 'block' : 'person-remove',
      isDestructive: step === 'block',
      onPress: () =>
        dialogs.confirm({
          title: t(`friends.${step}Title`, { name: profile.display_name }),
          message: t(`friends.${step}Message`),
          confirmLabel: t(`friends.${step}`),
          onConfirm,
        }),
    };
  }

  if (kind === 'blocked') return [];

  const block = askingFirst('block', actions.block);
  if (kind !== 'friend' || !friendshipId) return [block];

  return [askingFirst('unfriend', () => actions.end(friendshipId)), block];
}
