import { isCardKind, type Call, type PushOf, type UnreadMessage } from '@tapri/contract';
import type { TFunction } from 'i18next';

import { describeRing, faceOf } from '@features/calls';
import type { Notice } from '@shared/device/notifications';
import { withoutEmphasis } from '@shared/utils/emphasis';

const FILE_KINDS = ['image', 'video', 'voice', 'audio', 'file', 'post'] as const;

/** Null when the chat has nothing unread. */
export function chatNotice(
  { conversation_id, title, unread }: PushOf<'chat'>,
  t: TFunction,
): Notice | null {
  const lines = unread.map(message => ({
    sender: message.sender_name,
    text: withoutEmphasis(message.preview ?? '') || describeWordless(message, t),
    sentAt: Date.parse(message.sent_at),
  }));

  const newest = lines.at(-1);
  if (!newest) return null;

  return {
    kind: 'chat',
    id: conversation_id,
    title: title ?? newest.sender,
    body: title === null ? newest.text : `${newest.sender}: ${newest.text}`,
    thread: { isGroup: title !== null, lines },
    messageId: unread.at(-1)?.id,
    buttons: [
      { action: 'reply', label: t('notifications.reply') },
      { action: 'markRead', label: t('notifications.markRead') },
    ],
  };
}

function describeWordless({ card_kind, file_kind }: UnreadMessage, t: TFunction): string {
  if (card_kind && isCardKind(card_kind)) return t(`cards.${card_kind}.sent`);

  const known = FILE_KINDS.find(kind => kind === file_kind);
  return known ? t(`notifications.sent.${known}`) : t('notifications.newMessage');
}

export function ringNotice(call: Call, durationMs: number, t: TFunction): Notice {
  return {
    kind: 'ring',
    id: call.id,
    title: faceOf(call).display_name,
    body: describeRing(call, t),
    ring: { durationMs },
    // Android's RingerActivity presses these two by their order.
    buttons: [
      { action: 'decline', label: t('calls.decline') },
      { action: 'accept', label: t('calls.accept') },
    ],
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

export function testNotice(t: TFunction): Notice {
  return {
    kind: 'test',
    id: 'test',
    title: t('notifications.test.title'),
    body: t('notifications.test.arrived'),
  };
}
