import type { Attachment, ErrorCode, Message, NewMessage } from '@tapri/contract';
import { cargoQueue } from 'async';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { Context } from '../../context';
import { toIsoTime } from '../../db/columns';
import type { Database } from '../../db/database';
import { Refusal } from '../../errors';
import { emitMessage, type Audience } from './audience';
import { toMessage, type MessageRow } from './messages.service';

const GROUPS_IN_FLIGHT = 4;
const MAX_GROUP_SIZE = 25;

export type Draft = NewMessage & { sender_id: string; forwarded?: boolean };
type Outcome =
  | { refusal: ErrorCode }
  | (Audience & { message: MessageRow; attachment: Attachment | null; is_repeat: boolean });

interface WaitingSend {
  draft: Draft;
  resolve: (outcome: Outcome) => void;
  reject: (error: unknown) => void;
}

export function prepareSend({ database, realtime }: Context): (draft: Draft) => Promise<Message> {
  const store = prepareStore(database);

  return async draft => {
    const outcome = await store(draft);
    if ('refusal' in outcome) throw new Refusal(outcome.refusal);

    const sent_at = toIsoTime(outcome.message.sent_at);
    const message = toMessage({ ...outcome.message, sent_at }, outcome.attachment);
    const { conversation_id, revision } = message;

    if (outcome.is_repeat) {
      // The first try may have been stored without anyone hearing of it.
      realtime.emit(outcome.recipients, 'conversation.changed', { conversation_id, revision });
    } else {
      emitMessage(realtime.emit, 'message.new', message, outcome);
    }

    return message;
  };
}

/**
 * The one hot path. The SQL function `send_message` holds the rules and switches to the member
 * role itself, so every policy applies. Sends that have to wait share a round trip and a commit.
 */
function prepareStore({ asOwner }: Database): (draft: Draft) => Promise<Outcome> {
  const query = asOwner
    .select({ outcome: sql<Outcome>`send_message(draft)` })
    .from(sql`json_populate_recordset(null::messages, ${sql.placeholder('drafts')}) draft`)
    .prepare('send_messages');

  async function storeGroup(waiting: WaitingSend[]): Promise<void> {
    // Every group locks conversations in the same order, so no two can deadlock.
    const group = sortBy(waiting, [send => send.draft.conversation_id]);

    try {
      const rows = await query.execute({ drafts: JSON.stringify(group.map(send => send.draft)) });
      rows.forEach(({ outcome }, index) => group[index]?.resolve(outcome));
    } catch (error) {
      // One send must not fail another, so each is tried again alone.
      if (group.length === 1) group[0]?.reject(error);
      else await Promise.all(group.map(send => storeGroup([send])));
    }
  }

  const queue = cargoQueue<WaitingSend>(
    (group, done) => void storeGroup(group).finally(done),
    GROUPS_IN_FLIGHT,
    MAX_GROUP_SIZE,
  );

  return draft => new Promise((resolve, reject) => void queue.push({ draft, resolve, reject }));
}
