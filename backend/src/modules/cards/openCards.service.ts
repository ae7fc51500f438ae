import { PLAN_MINUTES, type Message } from '@tapri/contract';
import { and, gt, not, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { daysFromNow, minutesFromNow } from '../../db/columns';
import type { Prepared, Queries } from '../../db/database';
import { isMyChat } from '../../db/policies';
import {
  isWithheld,
  messagesWhere,
  toMessages,
  type MessageRow,
} from '../messages/messages.service';
import { messages } from '../messages/messages.tables';
import { isOpenChat } from '../messages/openChats';

const MOST_PLANS = 30;
const MOST_POLLS = 20;
const POLL_NEWS_DAYS = 7;

const isOpen = and(
  isMyChat(messages.conversation_id),
  sql`${messages.card} ->> 'kind' in ('poll', 'plan')`,
  isOpenChat(messages.conversation_id),
  not(messages.closed),
  not(isWithheld),
);

/** Across the member's chats: the plans to come, soonest first, then the past week's open polls. */
export async function listOpenCards(me: Actor): Promise<Message[]> {
  const plans = await me.prepared(comingPlans).execute();
  const polls = await me.prepared(recentPolls).execute();

  return toMessages(me, [...plans, ...polls]);
}

function comingPlans(db: Queries): Prepared<MessageRow> {
  const startsAt = sql`(${messages.card} ->> 'starts_at')::timestamptz`;
  const isComing = gt(startsAt, minutesFromNow(-PLAN_MINUTES));

  return messagesWhere(db, and(isOpen, isComing), MOST_PLANS, startsAt).prepare('coming_plans');
}

function recentPolls(db: Queries): Prepared<MessageRow> {
  const isRecentPoll = and(
    sql`${messages.card} ->> 'kind' = 'poll'`,
    gt(messages.sent_at, daysFromNow(-POLL_NEWS_DAYS)),
  );

  return messagesWhere(db, and(isOpen, isRecentPoll), MOST_POLLS).prepare('recent_polls');
}
