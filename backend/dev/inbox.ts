import { Router } from 'express';

import type { Mail } from '../src/adapters/mail';
import type { Sms } from '../src/adapters/sms';

export interface InboxItem {
  to: string;
  text: string;
}

/** Stands in for both the SMS gateway and the mail server, and keeps what they were given. */
export interface Inbox extends Mail, Sms {
  send(item: InboxItem): Promise<void>;
  /** Newest first. */
  items: InboxItem[];
}

export function createInbox(onItem?: (item: InboxItem) => void): Inbox {
  const items: InboxItem[] = [];

  return {
    items,
    async send({ to, text }) {
      items.unshift({ to, text });
      onItem?.({ to, text });
    },
  };
}

export function inboxRouter(inbox: Inbox): Router {
  return Router().get('/dev/inbox', (_request, response) => {
    response.json({ items: inbox.items, next_cursor: null });
  });
}
