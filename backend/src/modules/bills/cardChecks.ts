import { amountOf, type Payment, type PaymentReminder, type Split } from '@tapri/contract';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { memberIdsOf } from '../conversations/revisions.service';
import { getBalances, listRemindedIds } from './balances.service';

export async function checkSplit(me: Actor, chatId: string, split: Split): Promise<void> {
  const { paid_by = me.id, upi_id, shares } = split;

  assertAmong(await memberIdsOf(me, chatId), [paid_by, ...shares.map(share => share.profile_id)]);
  if (upi_id && paid_by !== me.id) throw new Refusal('not_your_upi_id');
}

/** The other person may have left, as long as they still have a balance. */
export async function checkPayment(
  me: Actor,
  chatId: string,
  { from, to }: Payment,
): Promise<void> {
  const { items } = await getBalances(me, chatId);
  const knownIds = items.map(item => item.profile_id);

  if (from !== me.id && to !== me.id) throw new Refusal('not_your_payment');
  assertAmong(knownIds, [from, to]);
}

export async function checkReminder(
  me: Actor,
  chatId: string,
  { profile_id, paise }: PaymentReminder,
): Promise<void> {
  const { items } = await getBalances(me, chatId);
  const mostOwed = Math.min(amountOf(items, me.id), -amountOf(items, profile_id));

  assertAmong(await memberIdsOf(me, chatId), [profile_id]);
  if (paise > mostOwed) throw new Refusal('not_owed');
  if ((await listRemindedIds(me, chatId)).includes(profile_id))
    throw new Refusal('already_reminded');
}

function assertAmong(knownIds: string[], ids: string[]): void {
  if (!ids.every(id => knownIds.includes(id))) throw new Refusal('not_in_chat');
}
