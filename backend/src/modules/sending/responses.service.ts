import { debtOf, type Message, type ResponseChange } from '@tapri/contract';
import { difference, intersection } from 'es-toolkit';

import type { Actor } from '../../actor';
import { NOW } from '../../db/columns';
import { firstOrNotFound } from '../../db/rows';
import { Refusal } from '../../errors';
import { assertMayAnswer } from '../cards/answers.service';
import { audienceOf } from '../messages/audience';
import {
  assertHasContent,
  getMessage,
  lockMessage,
  toResponse,
} from '../messages/messages.service';
import { assertChatIsOpen } from '../messages/openChats';
import { messageResponses } from '../messages/responses.tables';
import { raiseRevision } from '../revisions/revisions.service';

/** Sets the member's reaction or answer to a message, or whether they have paid their share of it. */
export async function respond(
  me: Actor,
  { message_id, emoji, paid, choices }: ResponseChange,
): Promise<Message> {
  const message = await lockMessage(me, message_id);
  const { conversation_id, sent_at } = message;

  assertHasContent(message);
  await assertChatIsOpen(me, conversation_id);
  if (paid && (message.closed || !debtOf(message, me.id))) throw new Refusal('no_share');
  if (choices) await assertMayAnswer(me, message, choices);

  const change = { emoji, paid, choices: choices?.length === 0 ? null : choices };
  const { revision, memberIds } = await raiseRevision(me, conversation_id);
  const { recipients, blockers, ...response } = await me.db
    .insert(messageResponses)
    .values({ ...change, message_id, profile_id: me.id })
    .onConflictDoUpdate({
      target: [messageResponses.message_id, messageResponses.profile_id],
      set: { ...change, responded_at: NOW },
    })
    .returning({
      profile_id: messageResponses.profile_id,
      emoji: messageResponses.emoji,
      paid: messageResponses.paid,
      choices: messageResponses.choices,
      ...audienceOf(message),
    })
    .then(firstOrNotFound);

  const event = { ...toResponse(response), conversation_id, message_id, sent_at, revision };
  me.emit(difference(recipients, blockers), 'message.responded', event);
  me.emit(intersection(recipients, blockers), 'message.responded', { ...event, emoji: null });
  if (paid !== undefined) me.emit(memberIds, 'balances.changed', { conversation_id });
  return getMessage(me, message_id);
}
