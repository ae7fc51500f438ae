import type { Context } from '../../context';
import type { EventHandlers } from '../../socket/events';
import { prepareSend } from './send.service';

export function messagesEvents(context: Context): EventHandlers<'message.send'> {
  const send = prepareSend(context);

  return {
    async 'message.send'(draft, sender) {
      const { id, sent_at } = await send({ ...draft, sender_id: sender.id });

      return { id, sent_at };
    },
  };
}
