import type { CallMedia } from '@tapri/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';

import { useCallState } from '../hooks/useCallEngine';
import { useEnterCall } from '../hooks/useEnterCall';
import { callInProgressIn, ongoingCallOf } from '../store/selectors';
import { MEDIA_ICONS } from './icons';

/** For a conversation's header: the two ways to call, or Join while its group is in a call. */
export const CallButtons = memo(function CallButtons({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const enter = useEnterCall();
  const inProgress = useCallState(state => callInProgressIn(state, conversationId));
  const ownCallId = useCallState(state => ongoingCallOf(state)?.call?.id);

  if (inProgress?.kind === 'group' && inProgress.id !== ownCallId) {
    return (
      <Button
        size="small"
        icon={MEDIA_ICONS[inProgress.media]}
        label={t('calls.join')}
        onPress={() => enter(inProgress)}
        className="mr-2"
      />
    );
  }

  return <MediaButtons onPress={media => enter({ conversation_id: conversationId, media })} />;
});

export function MediaButtons({ onPress }: { onPress: (media: CallMedia) => void }): ReactNode {
  const { t } = useTranslation();

  return (['audio', 'video'] as const).map(media => (
    <IconButton
      key={media}
      icon={MEDIA_ICONS[media]}
      label={t(`calls.media.${media}`)}
      onPress={() => onPress(media)}
    />
  ));
}
