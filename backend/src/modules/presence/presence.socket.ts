import type { EventHandlers } from '../../socket/events';
import { announceActivity, announceTyping } from './presence.service';

export const presenceEvents: EventHandlers<'presence.ping' | 'typing'> = {
  async 'presence.ping'(_input, sender) {
    await sender.asMember(announceActivity);
    return {};
  },

  async typing({ conversation_id }, sender) {
    await sender.asMember(me => announceTyping(me, conversation_id));
    return {};
  },
};
