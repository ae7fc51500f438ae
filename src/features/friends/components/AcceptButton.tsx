import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayButton } from '@shared/today/TodayButton';

import { useRelation } from '../hooks/useCircle';
import { useFriendActions } from '../hooks/useFriendActions';

export function AcceptButton({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useTranslation();
  const friendshipId = useRelation(profile.id)?.friendshipId;
  const { accept } = useFriendActions(profile);
  if (!friendshipId) return null;

  return <TodayButton label={t('friends.accept')} onPress={() => accept(friendshipId)} />;
}
