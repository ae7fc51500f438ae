import { isCardKind, type Call, type PushOf } from '@tapri/contract';
import type { TFunction } from 'i18next';

import { describeRing, faceOf } from '@features/calls';
import type { Notice } from '@shared/device/notifications';

/** Null when the chat has nothing unread. */
export function chatNotice(
  { conversation_id, title, unread }: PushOf<'chat'>,
  t: TFunction,
): Notice | null {
  const lines = unread.map(({ sender_name, preview, card_kind, sent_at }) => ({
    sender: sender_name,
    text:
      preview === null ? t('notifications.newMessage') : preview || describeWordless(card_kind, t),
    sentAt: Date.parse(sent_at),
  }));

  const newest = lines.at(-1);
  if (!newest) return null;

  return {
    kind: 'chat',
    id: conversation_id,
    title: title ?? newest.sender,
    body: title === null ? newest.text : `${newest.sender}: ${newest.text}`,
    thread: { isGroup: title !== null, lines },
  };
}

function describeWordless(cardKind: string | null | undefined, t: TFunction): string {
  if (!cardKind) return t('notifications.sentFile');

  return isCardKind(cardKind) ? t(`cards.${cardKind}.sent`) : t('notifications.newMessage');
}

export function ringNotice(call: Call, durationMs: number, t: TFunction): Notice {
  return {
    kind: 'ring',
    id: call.id,
    title: faceOf(call).display_name,
    body: describeRing(call, t),
    ring: { durationMs, labels: { accept: t('calls.accept'), decline: t('calls.decline') } },
  };
}

export function missedCallNotice(call: Call, t: TFunction): Notice {
  return {
    kind: 'missed_call',
    id: call.conversation_id,
    title: faceOf(call).display_name,
    body: t(`notifications.missed.${call.media}`),
  };
}

export function friendRequestNotice(push: PushOf<'friend_request'>, t: TFunction): Notice {
  return {
    kind: 'friend_request',
    id: push.profile_id,
    title: push.name,
    body: t('notifications.friendRequest'),
  };
}
