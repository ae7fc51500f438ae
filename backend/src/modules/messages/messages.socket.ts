import type { Context } from '../../context';
import type { EventHandlers } from '../../socket/events';
import { deleteForEveryone, deleteForMe, editMessage } from './edits.service';
import { draftForward } from './forward.service';
import { respond } from './responses.service';
import { prepareSend } from './send.service';

export function messagesEvents(
  context: Context,
): EventHandlers<
  'message.send' | 'message.forward' | 'message.respond' | 'message.edit' | 'message.delete'
> {
  const send = prepareSend(context);

  return {
    async 'message.send'(draft, sender) {
      const { id, sent_at } = await send({ ...draft, sender_id: sender.id });

      return { id, sent_at };
    },

    async 'message.forward'(forward, sender) {
      const draft = await draftForward(sender.asMember, context.mediaStore, forward);
      const { id, sent_at } = await send({ ...draft, sender_id: sender.id });

      return { id, sent_at };
    },

    async 'message.respond'(change, sender) {
      await sender.asMember(me => respond(me, change));
      return {};
    },

    'message.edit': (edit, sender) => sender.asMember(me => editMessage(me, edit)),

    async 'message.delete'({ message_id, scope }, sender) {
      const remove = scope === 'everyone' ? deleteForEveryone : deleteForMe;

      await sender.asMember(me => remove(me, message_id));
      return {};
    },
  };
}
