import { DELETE_WINDOW_MINUTES, EDIT_WINDOW_MINUTES, type Message } from '@tapri/contract';

export type MessageAction =
  | 'reply'
  | 'forward'
  | 'splitFare'
  | 'star'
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

export function hasContent(message: Message): boolean {
  return !message.deleted_for_all && !message.withheld;
}

export function allowedActions(
  message: Message,
  { memberId, isGroup, now }: Situation,
): MessageAction[] {
  if (!hasContent(message)) return ['deleteForMe'];

  const isOwn = message.sender_id === memberId;
  const hasText = message.body !== null;
  const minutesOld = (now - Date.parse(message.sent_at)) / 60_000;

  const actions: MessageAction[] = ['reply'];
  if (message.card?.kind !== 'split') actions.push('forward');
  if (message.card?.kind === 'ride') actions.push('splitFare');
  actions.push('star');
  if (hasText) actions.push('copy');
  if (isOwn && hasText && !message.forwarded && minutesOld <= EDIT_WINDOW_MINUTES)
    actions.push('edit');
  if (isOwn && isGroup) actions.push('readBy');
  if (!isOwn) actions.push('report');
  actions.push('deleteForMe');
  if (isOwn && minutesOld <= DELETE_WINDOW_MINUTES) actions.push('deleteForEveryone');

  return actions;
}
