import type { Context } from '../../context';
import type { EventHandlers } from '../../socket/events';
import { deleteForEveryone, deleteForMe, editMessage } from './edits.service';
import { prepareSend } from './send.service';

export function messagesEvents(
  context: Context,
): EventHandlers<'message.send' | 'message.edit' | 'message.delete'> {
  const send = prepareSend(context);

  return {
    async 'message.send'(draft, sender) {
      const { id, sent_at } = await send({ ...draft, sender_id: sender.id });

      return { id, sent_at };
    },

    'message.edit': (edit, sender) => sender.asMember(me => editMessage(me, edit)),

    async 'message.delete'({ message_id, scope }, sender) {
      const remove = scope === 'everyone' ? deleteForEveryone : deleteForMe;

      await sender.asMember(me => remove(me, message_id));
      return {};
    },
  };
}
