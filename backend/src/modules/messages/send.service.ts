import type { Attachment, Message, NewMessage } from '@tapri/contract';

import type { Context } from '../../context';
import { toIsoTime } from '../../db/columns';
import { prepareHotPath } from '../../db/hotPath';
import { emitMessage, type Audience } from './audience';
import { toMessage, type MessageRow } from './messages.service';

export type Draft = NewMessage & { sender_id: string; forwarded?: boolean };

interface Sent extends Audience {
  message: MessageRow;
  attachment: Attachment | null;
  is_repeat: boolean;
}

/** The rules of sending are in the SQL function `send_message`, and nowhere else. */
export function prepareSend({ database, realtime }: Context): (draft: Draft) => Promise<Message> {
  const send = prepareHotPath<Draft, Sent>(
    database,
    'send_message',
    draft => draft.conversation_id,
  );

  return async draft => {
    const sent = await send(draft);
    const sent_at = toIsoTime(sent.message.sent_at);
    const message = toMessage({ ...sent.message, sent_at }, sent.attachment);
    const { conversation_id, revision } = message;

    if (sent.is_repeat) {
      // The first try may have been stored without anyone hearing of it.
      realtime.emit(sent.recipients, 'conversation.changed', { conversation_id, revision });
    } else {
      emitMessage(realtime.emit, 'message.new', message, sent);
    }

    return message;
  };
}
