import {
  isInAccounts,
  type Attachment,
  type Message,
  type NewMessage,
  type SentMessage,
} from '@tapri/contract';

import type { AsMember } from '../../actor';
import type { Context } from '../../context';
import { prepareHotPath } from '../../db/hotPath';
import type { Sender } from '../../socket/events';
import { checkCard } from '../cards/checks.service';
import { findAttachments } from '../media/media.service';
import { emitMessage, type Audience } from '../messages/audience';
import { findMentions, mayMention } from '../messages/mentions.service';
import { findMessagesById } from '../messages/messages.service';
import { wordColumnsOf } from '../messages/words.service';

// Small groups keep this process and PostgreSQL at work at the same time.
const SEND_GROUPING = { inFlight: 3, largest: 25 };

export type Draft = NewMessage & Pick<Message, 'forwarded'>;

/** What the SQL function takes. */
export type NewRow = Draft & Pick<Message, 'sender_id' | 'mentions'>;

type Send = (draft: Draft, sender: Sender) => Promise<SentMessage>;

interface Stored extends Audience, Pick<Message, 'id' | 'sent_at' | 'revision' | 'attachment'> {
  /** For a client id that was sent before, the chat that it went to. */
  repeated_in?: string;
}

/** A card's own rules aside, the rules of sending are in the SQL function `send_message`. */
export function prepareSend({ database, realtime }: Context): Send {
  const store = prepareHotPath<NewRow, Stored>(
    database,
    'send_message',
    draft => draft.conversation_id,
    SEND_GROUPING,
  );

  return async (draft, { id: senderId, asMember, socket }) => {
    const { conversation_id, body, card } = draft;
    if (card) await checkCard(asMember, draft, card);

    const attachment = await fileOf(draft, asMember);
    const mentions = await mentionsOf(draft, asMember);
    const { words, long_words } = wordColumnsOf({ body, card, attachment });
    // V8 is several times slower at adding fields after a spread than before one.
    const row = { mentions, words, long_words, sender_id: senderId, ...draft };
    const stored = await store(row);
    const message = toNewMessage(row, stored);
    const { id, sent_at } = message;

    if (!stored.repeated_in) {
      // The socket that sent it gets it in the acknowledgement.
      emitMessage(realtime.emit, 'message.new', message, stored, socket.id);
      if (isInAccounts(card))
        realtime.emit(stored.recipients, 'balances.changed', { conversation_id });
      return { id, sent_at, message };
    }

    // The first try may have been stored without anyone hearing of it.
    const change = { conversation_id: stored.repeated_in, revision: stored.revision };
    realtime.emit(stored.recipients, 'conversation.changed', change);

    const [firstTry] = await asMember(me => findMessagesById(me, [id]));
    return { id, sent_at, message: firstTry };
  };
}

async function fileOf(
  { attachment_id }: Draft,
  asMember: AsMember,
): Promise<Attachment | undefined> {
  if (!attachment_id) return undefined;

  const files = await asMember(me => findAttachments(me, [attachment_id]));
  return files.get(attachment_id);
}

async function mentionsOf(
  { conversation_id, body, forwarded }: Draft,
  asMember: AsMember,
): Promise<Message['mentions']> {
  if (!body || forwarded || !mayMention(body)) return undefined;

  return asMember(me => findMentions(me, conversation_id, body));
}

function toNewMessage(draft: NewRow, stored: Stored): Message {
  return {
    id: stored.id,
    conversation_id: draft.conversation_id,
    sender_id: draft.sender_id,
    client_id: draft.client_id,
    body: draft.body || null,
    reply_to_id: draft.reply_to_id ?? null,
    attachment_id: draft.attachment_id ?? null,
    attachment: stored.attachment,
    post_id: draft.post_id ?? null,
    card: draft.card ?? undefined,
    mentions: draft.mentions,
    forwarded: draft.forwarded,
    notice: null,
    edited_at: null,
    deleted_for_all: false,
    withheld: false,
    sent_at: stored.sent_at,
    revision: stored.revision,
  };
}
