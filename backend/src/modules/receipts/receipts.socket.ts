import type { EventHandlers } from '../../socket/events';
import { moveMark } from './receipts.service';

export const receiptsEvents: EventHandlers<'delivered' | 'read'> = {
  async delivered(target, sender) {
    await sender.asMember(me => moveMark(me, 'last_delivered_at', target));
    return {};
  },

  async read(target, sender) {
    await sender.asMember(me => moveMark(me, 'last_read_at', target));
    return {};
  },
};
