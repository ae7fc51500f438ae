import {
  amountOf,
  MAX_PAISE,
  totalOf,
  type NewMessage,
  type Payment,
  type PaymentReminder,
  type Split,
} from '@tapri/contract';

import type { Actor } from '../../actor';
import { Refusal } from '../../errors';
import { memberIdsOf } from '../revisions/revisions.service';
import { getBalances, listRemindedIds } from './balances.service';

export async function checkSplit(
  me: Actor,
  { conversation_id }: NewMessage,
  split: Split,
): Promise<void> {
  const { paid_by = me.id, upi_id, shares } = split;
  if (totalOf(shares) > MAX_PAISE) throw new Refusal('invalid_amount');

  assertAmong(await memberIdsOf(me, conversation_id), [
    paid_by,
    ...shares.map(share => share.profile_id),
  ]);
  if (upi_id && paid_by !== me.id) throw new Refusal('not_your_upi_id');
}

/** The other person may have left, as long as they still have a balance. */
export async function checkPayment(
  me: Actor,
  { conversation_id }: NewMessage,
  { from, to }: Payment,
): Promise<void> {
  const { items } = await getBalances(me, conversation_id);
  const knownIds = items.map(item => item.profile_id);

  if (from !== me.id && to !== me.id) throw new Refusal('not_your_payment');
  assertAmong(knownIds, [from, to]);
}

export async function checkReminder(
  me: Actor,
  { conversation_id }: NewMessage,
  { profile_id, paise }: PaymentReminder,
): Promise<void> {
  const { items } = await getBalances(me, conversation_id);
  const mostOwed = Math.min(amountOf(items, me.id), -amountOf(items, profile_id));

  assertAmong(await memberIdsOf(me, conversation_id), [profile_id]);
  if (paise > mostOwed) throw new Refusal('not_owed');
  if ((await listRemindedIds(me, conversation_id)).includes(profile_id))
    throw new Refusal('already_reminded');
}

function assertAmong(knownIds: string[], ids: string[]): void {
  if (!ids.every(id => knownIds.includes(id))) throw new Refusal('not_in_chat');
}
