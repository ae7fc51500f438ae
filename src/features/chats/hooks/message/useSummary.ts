import type { Attachment, Card, Message, NewMessage } from '@tapri/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '@features/media';
import type { IconName } from '@shared/components/Icon';
import type { LocalFile } from '@shared/device/media';
import { useSession } from '@shared/session/useSession';
import { formatRupees } from '@shared/utils/money';

import type { Send } from '../../store/outgoing';
import { formatTotal } from '../../store/splits';
import { useMemberName } from '../useMemberName';

const MEDIA_KINDS = ['image', 'video', 'audio'] as const;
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

interface Content extends Pick<NewMessage, 'body' | 'post_id' | 'card'> {
  attachment?: Attachment | (LocalFile & Pick<Attachment, 'kind'>) | null;
}

/** A message in a few words, for the chat list, a quote, or a message with nothing to show. */
export function useSummary(message: Message): Summary {
  const { t } = useTranslation();
  const { conversation_id, sender_id, notice } = message;
  const actor = useMention('actor', conversation_id, notice ? sender_id : undefined);
  const subject = useMention('subject', conversation_id, notice?.profile_id);

  if (notice)
    return { text: t(`chats.notices.${notice.kind}`, { actor, subject, title: notice.title }) };
  if (message.deleted_for_all) return { text: t('chats.deleted'), icon: 'block' };
  if (message.withheld) return { text: t('chats.withheld'), icon: 'visibility-off' };
  return summaryOf(t, message);
}

/** Someone's part in a notice, in the form that the language's grammar gives it. */
function useMention(part: 'actor' | 'subject', chatId: string, profileId?: string): string {
  const { t } = useTranslation();
  const name = useMemberName(chatId, profileId);
  const isSelf = profileId === useSession().memberId;

  return t(`chats.notices.${part}.${isSelf ? 'you' : 'named'}`, { name });
}

export function summaryOf(t: TFunction, { body, post_id, card, attachment }: Content): Summary {
  if (card) return summaryOfCard(t, card);
  if (post_id && !body) return { text: t('posts.kinds.clip'), icon: 'play-circle' };
  if (!attachment) return { text: body ?? '' };

  const { kind, name, waveform, duration_s } = attachment;
  if (waveform) {
    const length = formatDuration(duration_s ?? 0);
    return { text: t('chats.voice.summary', { length }), icon: 'mic' };
  }

  const label = kind === 'image' || kind === 'video' ? t(`media.kinds.${kind}`) : name;
  return { text: body || label, icon: FILE_ICONS[kind] };
}

export function summaryOfUnsent(t: TFunction, { content, file, original }: Send): Summary {
  const kind = MEDIA_KINDS.find(candidate => file?.mime.startsWith(candidate)) ?? 'file';

  return summaryOf(t, { ...content, attachment: file ? { ...file, kind } : original?.attachment });
}

function summaryOfCard(t: TFunction, card: Card): Summary {
  if (card.kind === 'ride')
    return { text: t('chats.rideTo', { name: card.drop.name }), icon: 'local-taxi' };
  if (card.kind === 'price')
    return { text: `${formatRupees(card.price_inr)} · ${card.title}`, icon: 'sell' };

  const text = t('chats.split.summary', { title: card.title, amount: formatTotal(card) });
  return { text, icon: 'currency-rupee' };
}
