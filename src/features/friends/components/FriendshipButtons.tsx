import type { PublicProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';

import { useRelation } from '../hooks/useCircle';
import { useFriendActions } from '../hooks/useFriendActions';

interface Props {
  profile: PublicProfile;
  size: 'small' | 'medium';
}

/** The next step with someone who is not a friend: add, answer, take back or unblock. */
export function FriendshipButtons({ profile, size }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, friendshipId } = useRelation(profile.id) ?? {};
  const actions = useFriendActions(profile);

  if (kind === 'stranger')
    return <Button size={size} label={t('friends.add')} onPress={actions.request} />;

  if (kind === 'blocked') {
    return (
      <Button
        size={size}
        variant="secondary"
        label={t('friends.unblock')}
        onPress={actions.unblock}
      />
    );
  }

  if (kind === 'sent') {
    return (
      <Button
        size={size}
        variant="secondary"
        label={t('friends.withdraw')}
        disabled={!friendshipId}
        onPress={() => friendshipId && actions.end(friendshipId)}
      />
    );
  }

  if (kind === 'received' && friendshipId) {
    return (
      <>
        <Button
          size={size}
          label={t('friends.accept')}
          onPress={() => actions.accept(friendshipId)}
        />
        <IconButton
          icon="close"
          variant="tonal"
          label={t('friends.decline')}
          onPress={() => actions.end(friendshipId)}
        />
      </>
    );
  }

  return null;
}
