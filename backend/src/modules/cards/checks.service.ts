import {
  isPlanOver,
  isTooFarAhead,
  type Card,
  type CardOf,
  type NewMessage,
  type Plan,
} from '@tapri/contract';

import type { Actor, AsMember } from '../../actor';
import { Refusal } from '../../errors';
import { checkPayment, checkReminder, checkSplit } from '../bills/cardChecks';
import { findSentId } from '../messages/messages.service';
import { checkSticker } from './stickers.service';

type Check<Checked> = (me: Actor, draft: NewMessage, card: Checked) => Promise<void>;

const CHECKS: { [Kind in Card['kind']]?: Check<CardOf<Kind>> } = {
  split: checkSplit,
  payment: checkPayment,
  reminder: checkReminder,
  plan: checkPlan,
  sticker: checkSticker,
};

/** Applies those of a card's rules that depend on its chat or on the time. */
export async function checkCard<Kind extends Card['kind']>(
  asMember: AsMember,
  draft: NewMessage,
  card: CardOf<Kind> & { kind: Kind },
): Promise<void> {
  const check: Check<CardOf<Kind>> | undefined = CHECKS[card.kind];
  if (!check) return;

  await asMember(async me => {
    // A repeat gets its first acknowledgement, whatever has changed since.
    if (!(await findSentId(me, draft.client_id))) await check(me, draft, card);
  });
}

async function checkPlan(me: Actor, _draft: NewMessage, plan: Plan): Promise<void> {
  const now = Date.parse(me.startedAt);

  if (isPlanOver(plan, now)) throw new Refusal('plan_over');
  if (isTooFarAhead(plan, now)) throw new Refusal('invalid_plan_time');
}
