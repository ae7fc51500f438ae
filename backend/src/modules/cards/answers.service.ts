import { ballotOf, PLAN_MINUTES, type Message } from '@tapri/contract';
import { and, gt, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { daysFromNow, minutesFromNow } from '../../db/columns';
import { isMyChat } from '../../db/policies';
import { Refusal } from '../../errors';
import { changeMessage, lockOwnMessage } from '../messages/edits.service';
import { assertHasContent, findMessages, isWithheld } from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { isOpenChat } from '../messages/openChats';

const MOST_PLANS = 30;
const MOST_POLLS = 20;
const POLL_NEWS_DAYS = 7;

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

/** Across the member's chats: the plans to come, soonest first, then the past week's open polls. */
export async function listOpenCards(me: Actor): Promise<Message[]> {
  const startsAt = sql`(${messages.card} ->> 'starts_at')::timestamptz`;
  const isOpen = and(
    isMyChat(messages.conversation_id),
    sql`${messages.card} ->> 'kind' in ('poll', 'plan')`,
    isOpenChat(messages.conversation_id),
    not(messages.closed),
    not(isWithheld),
  );
  const isComingPlan = gt(startsAt, minutesFromNow(-PLAN_MINUTES));
  const isRecentPoll = and(
    sql`${messages.card} ->> 'kind' = 'poll'`,
    gt(messages.sent_at, daysFromNow(-POLL_NEWS_DAYS)),
  );

  return [
    ...(await findMessages(me, and(isOpen, isComingPlan), MOST_PLANS, startsAt)),
    ...(await findMessages(me, and(isOpen, isRecentPoll), MOST_POLLS)),
  ];
}
