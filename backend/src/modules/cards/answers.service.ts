import { ballotOf, type Message } from '@tapri/contract';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { changeMessage, lockOwnMessage } from '../messages/edits.service';
import { assertHasContent } from '../messages/messages.service';

/** No choices at all take an answer back. */
export async function assertMayAnswer(
  me: Actor,
  message: Message,
  choices: number[],
): Promise<void> {
  const ballot = message.card && ballotOf(message.card);
  if (!ballot) throw new Refusal('invalid_choice');

  const now = Date.parse(me.startedAt);
  if (message.closed || ballot.hasEnded(now)) throw new Refusal(ballot.whenClosed);

  if (choices.length > ballot.mostChoices || choices.some(choice => choice >= ballot.optionCount))
    throw new Refusal('invalid_choice');
}

/** Closes the member's own poll, or calls off their plan. */
export async function closeCard(me: Actor, messageId: string): Promise<Message> {
  const message = await lockOwnMessage(me, messageId);

  assertHasContent(message);
  if (!message.card || !ballotOf(message.card)) throw new Refusal('nothing_to_close');
  return message.closed ? message : changeMessage(me, message, { closed: true });
}
