import type { EventHandlers } from '../../socket/events';
import { pinMessage } from './pins.service';
import { arrangeChat } from './preferences.service';

export const conversationsEvents: EventHandlers<'conversation.arrange' | 'message.pin'> = {
  async 'conversation.arrange'(arrangement, sender) {
    await sender.asMember(me => arrangeChat(me, arrangement));
    return {};
  },

  async 'message.pin'(pin, sender) {
    await sender.asMember(me => pinMessage(me, pin));
    return {};
  },
};
