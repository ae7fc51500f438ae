import type { Message, NewMessage } from '@tapri/contract';

import type { Context } from '../../context';
import { toIsoTime } from '../../db/columns';
import { prepareHotPath } from '../../db/hotPath';
import { emitMessage, type Audience } from './audience';

export type Draft = NewMessage & Pick<Message, 'sender_id' | 'forwarded'>;

type Acknowledgement = Pick<Message, 'id' | 'sent_at'>;

interface Sent extends Audience, Pick<Message, 'id' | 'sent_at' | 'revision' | 'attachment'> {
  /** For a client id that was sent before, the chat that it went to. */
  repeated_in?: string;
}

/** The rules of sending are in the SQL function `send_message`, and nowhere else. */
export function prepareSend({
  database,
  realtime,
}: Context): (draft: Draft) => Promise<Acknowledgement> {
  const send = prepareHotPath<Draft, Sent>(
    database,
    'send_message',
    draft => draft.conversation_id,
  );

  return async draft => {
    const sent = await send(draft);
    const message = toNewMessage(draft, sent);

    if (sent.repeated_in) {
      // The first try may have been stored without anyone hearing of it.
      const change = { conversation_id: sent.repeated_in, revision: sent.revision };
      realtime.emit(sent.recipients, 'conversation.changed', change);
    } else {
      emitMessage(realtime.emit, 'message.new', message, sent);
    }

    return { id: message.id, sent_at: message.sent_at };
  };
}

function toNewMessage(draft: Draft, sent: Sent): Message {
  return {
    id: sent.id,
    conversation_id: draft.conversation_id,
    sender_id: draft.sender_id,
    client_id: draft.client_id,
    body: draft.body || null,
    reply_to_id: draft.reply_to_id ?? null,
    attachment_id: draft.attachment_id ?? null,
    attachment: sent.attachment,
    post_id: draft.post_id ?? null,
    card: draft.card ?? undefined,
    forwarded: draft.forwarded,
    notice: null,
    edited_at: null,
    deleted_for_all: false,
    withheld: false,
    sent_at: toIsoTime(sent.sent_at),
    revision: sent.revision,
  };
}
