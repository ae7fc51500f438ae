import {
  DELETE_WINDOW_MINUTES,
  EDIT_WINDOW_MINUTES,
  isForwardable,
  type Message,
} from '@tapri/contract';

import { isShowable } from '@features/messages';

export type MessageAction =
  | 'reply'
  | 'forward'
  | 'newCard'
  | 'star'
  | 'pin'
  | 'select'
  | 'separate'
  | 'copy'
  | 'edit'
  | 'readBy'
  | 'report'
  | 'deleteForMe'
  | 'deleteForEveryone';

interface Situation {
  memberId: string;
  isGroup: boolean;
  /** By the server's clock. */
  now: number;
}

export function allowedActions(
  message: Message,
  { memberId, isGroup, now }: Situation,
): MessageAction[] {
  if (!isShowable(message)) return ['deleteForMe'];

  const isOwn = message.sender_id === memberId;
  const hasText = message.body !== null;
  const minutesOld = (now - Date.parse(message.sent_at)) / 60_000;

  const actions: MessageAction[] = ['reply'];
  if (isForwardable(message)) actions.push('forward');
  if (message.card) actions.push('newCard');
  actions.push('star', 'pin');
  if (hasText) actions.push('copy');
  if (isOwn && hasText && !message.forwarded && minutesOld <= EDIT_WINDOW_MINUTES)
    actions.push('edit');
  if (isOwn && isGroup) actions.push('readBy');
  actions.push('select', 'separate');
  if (!isOwn) actions.push('report');
  actions.push('deleteForMe');
  if (isOwn && minutesOld <= DELETE_WINDOW_MINUTES) actions.push('deleteForEveryone');

  return actions;
}
