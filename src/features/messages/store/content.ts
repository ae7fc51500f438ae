import type { Message } from '@tapri/contract';

export function hasContent(message: Message): boolean {
  return !message.deleted_for_all && !message.withheld;
}

/** Whether there is content, and this build of the app can show it. */
export function isShowable(message: Message): boolean {
  return hasContent(message) && !message.unreadable;
}
