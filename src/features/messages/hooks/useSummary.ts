import {
  withNames,
  type Attachment,
  type Mention,
  type Message,
  type NewMessage,
} from '@tapri/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@features/media';
import { summaryOfCard, useCardKinds, type CardKinds, type Summary } from '@shared/cards/cardKind';
import type { LocalFile } from '@shared/device/media';
import { withoutEmphasis } from '@shared/utils/emphasis';
import { formatPaise } from '@shared/utils/money';

import type { OutgoingMessage } from '../store/kinds';
import { useNameAs } from './useMemberName';
import { useMentionable, useMentions } from './useMentions';

const MEDIA_KINDS = ['image', 'video', 'audio'] as const;
const FILE_ICONS = {
  image: 'image',
  video: 'videocam',
  audio: 'headphones',
  file: 'description',
} as const;

interface Content extends Pick<NewMessage, 'body' | 'post_id' | 'card'> {
  attachment?: Attachment | (LocalFile & Pick<Attachment, 'kind'>) | null;
}

/** A message in a few words, for the chat list, a quote, or a message with nothing to show. */
export function useSummary(message: Message): Summary {
  const { t } = useTranslation();
  const kinds = useCardKinds();
  const { conversation_id, sender_id, notice } = message;
  const actor = useNameAs('actor', conversation_id, notice ? sender_id : undefined);
  const subject = useNameAs('subject', conversation_id, notice?.profile_id);
  const mentions = useMentions(conversation_id, message.mentions);

  if (notice) {
    const details = { actor, subject, title: notice.title, amount: formatPaise(notice.paise ?? 0) };
    return { text: t(`messages.notices.${notice.kind}`, details) };
  }
  if (message.deleted_for_all) return { text: t('messages.deleted'), icon: 'block' };
  if (message.withheld) return { text: t('messages.withheld'), icon: 'visibility-off' };
  if (message.unreadable) return { text: t('messages.unreadable'), icon: 'system-update' };
  return summaryOf(t, kinds, message, mentions);
}

function summaryOf(
  t: TFunction,
  kinds: CardKinds,
  { body, post_id, card, attachment }: Content,
  mentions: Mention[],
): Summary {
  const text = withNames(withoutEmphasis(body ?? ''), mentions);

  if (card) return summaryOfCard(kinds, card, t);
  if (post_id && !body) return { text: t('posts.kinds.clip'), icon: 'play-circle' };
  if (!attachment) return { text };

  const { kind, name, waveform, duration_s } = attachment;
  if (waveform) {
    const length = formatDuration(duration_s ?? 0);
    return { text: t('messages.voice.summary', { length }), icon: 'mic' };
  }

  const label = kind === 'image' || kind === 'video' ? t(`media.kinds.${kind}`) : name;
  return { text: text || label, icon: FILE_ICONS[kind] };
}

export function useUnsentSummary({
  payload: { chatId, content, original },
  files: [file],
}: OutgoingMessage): Summary {
  const { t } = useTranslation();
  const kind: Attachment['kind'] =
    MEDIA_KINDS.find(candidate => file?.mime.startsWith(candidate)) ?? 'file';
  const attachment = file ? { ...file, kind } : original?.attachment;

  return summaryOf(t, useCardKinds(), { ...content, attachment }, useMentionable(chatId));
}
