import type { EventHandlers } from '../../socket/events';
import { arrangeChat } from './preferences.service';

export const conversationsEvents: EventHandlers<'conversation.arrange'> = {
  async 'conversation.arrange'(arrangement, sender) {
    await sender.asMember(me => arrangeChat(me, arrangement));
    return {};
  },
};
