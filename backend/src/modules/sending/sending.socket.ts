import type { Context } from '../../context';
import type { EventHandlers } from '../../socket/events';
import { closeCard } from '../cards/answers.service';
import {
  deleteForEveryone,
  deleteForMe,
  editMessage,
  withdrawMessage,
} from '../messages/edits.service';
import { draftForward } from './forward.service';
import { respond } from './responses.service';
import { prepareSend } from './send.service';

type MessageEvent =
  `message.${'send' | 'forward' | 'respond' | 'close' | 'edit' | 'delete' | 'withdraw'}`;

export function messagesEvents(context: Context): EventHandlers<MessageEvent> {
  const send = prepareSend(context);

  return {
    'message.send': send,

    async 'message.forward'(forward, sender) {
      const draft = await draftForward(sender.asMember, context, forward);

      return send(draft, sender);
    },

    'message.respond': (change, sender) => sender.asMember(me => respond(me, change)),

    'message.close': ({ message_id }, sender) => sender.asMember(me => closeCard(me, message_id)),

    'message.edit': (edit, sender) => sender.asMember(me => editMessage(me, edit)),

    async 'message.delete'({ message_id, scope }, sender) {
      const remove = scope === 'everyone' ? deleteForEveryone : deleteForMe;

      await sender.asMember(me => remove(me, message_id));
      return {};
    },

    async 'message.withdraw'({ client_id }, sender) {
      await sender.asMember(me => withdrawMessage(me, client_id));
      return {};
    },
  };
}
