import type { Message } from '@tapri/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@features/media';
import type { IconName } from '@shared/components/Icon';
import { useSession } from '@shared/session/useSession';

import { useMemberName } from './useMemberName';

const FILE_ICONS = {
  image: 'image',
  video: 'videocam',
  audio: 'headphones',
  file: 'description',
} as const;

export interface Summary {
  text: string;
  icon?: IconName;
}

export function voiceSummary(t: TFunction, note: { duration_s?: number | null }): Summary {
  return {
    text: t('chats.voice.summary', { length: formatDuration(note.duration_s ?? 0) }),
    icon: 'mic',
  };
}

/** A message in a few words, for the chat list, a quote, or a message with nothing to show. */
export function useSummary(message: Message): Summary {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { conversation_id, sender_id, notice, attachment, body } = message;
  const actor = useMemberName(conversation_id, notice ? sender_id : undefined);
  const subject = useMemberName(conversation_id, notice?.profile_id);

  if (notice) {
    const name = notice.profile_id === memberId ? t('chats.youAsObject') : subject;
    return { text: t(`chats.notices.${notice.kind}`, { actor, name, title: notice.title }) };
  }
  if (message.deleted_for_all) return { text: t('chats.deleted'), icon: 'block' };
  if (message.withheld) return { text: t('chats.withheld'), icon: 'visibility-off' };
  if (message.post_id && !body) return { text: t('posts.kinds.clip'), icon: 'play-circle' };
  if (!attachment) return { text: body ?? '' };
  if (attachment.waveform) return voiceSummary(t, attachment);

  const { kind, name } = attachment;
  const label = kind === 'image' || kind === 'video' ? t(`media.kinds.${kind}`) : name;
  return { text: body ?? label, icon: FILE_ICONS[kind] };
}
