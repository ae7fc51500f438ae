import { isPlanOver, isTooFarAhead, type Card, type CardOf, type Plan } from '@tapri/contract';

import type { Actor, AsMember } from '../../actor';
import { readClock } from '../../db/clock';
import { Refusal } from '../../errors';
import { checkPayment, checkReminder, checkSplit } from '../bills/cardChecks';
import { findSentId } from '../messages/messages.service';

type Check<Checked> = (me: Actor, chatId: string, card: Checked) => Promise<void>;

interface Address {
  conversation_id: string;
  client_id: string;
}

const CHECKS: { [Kind in Card['kind']]?: Check<CardOf<Kind>> } = {
  split: checkSplit,
  payment: checkPayment,
  reminder: checkReminder,
  plan: checkPlan,
};

/** Applies those of a card's rules that depend on its chat or on the time. */
export async function checkCard<Kind extends Card['kind']>(
  asMember: AsMember,
  { conversation_id, client_id }: Address,
  card: CardOf<Kind> & { kind: Kind },
): Promise<void> {
  const check: Check<CardOf<Kind>> | undefined = CHECKS[card.kind];
  if (!check) return;

  await asMember(async me => {
    // A repeat gets its first acknowledgement, whatever has changed since.
    if (!(await findSentId(me, client_id))) await check(me, conversation_id, card);
  });
}

async function checkPlan(me: Actor, _chatId: string, plan: Plan): Promise<void> {
  const now = Date.parse(await readClock(me.db));

  if (isPlanOver(plan, now)) throw new Refusal('plan_over');
  if (isTooFarAhead(plan, now)) throw new Refusal('invalid_plan_time');
}
