import * as z from 'zod';

import { idSchema, timeSchema } from './common';
import { upiIdSchema, type Share } from './splits';

const amountSchema = z.object({ profile_id: idSchema, paise: z.int() });
const transferSchema = z.object({ from: idSchema, to: idSchema, paise: z.int() });

/** The same for every member of the chat. */
export const balancesSchema = z.object({
  /** Above zero when owed. Someone who has left is listed until they are square. */
  items: z.array(amountSchema),
  transfers: z.array(transferSchema),
});

/** A chat's balances, with what one member needs to settle theirs. */
export const accountsSchema = balancesSchema.extend({
  bill_count: z.int(),
  upi_ids: z.record(idSchema, z.string()),
  /** Whom the member has reminded in the last day. */
  reminded_ids: z.array(idSchema),
  /**
   * The client ids of the member's latest entries, and the ids of the latest cancelled ones. A
   * phone adds what waits in its outbox to the balances, unless it is among these.
   */
  counted_ids: z.array(idSchema),
});

export const ownBalanceSchema = z.object({ conversation_id: idSchema, paise: z.int() });
export const ledgerParamsSchema = z.object({ id: idSchema, entry_id: idSchema });
export const upiIdChangeSchema = z.object({ upi_id: upiIdSchema.nullable() });

/** A payment is a bill whose only share is the payee's. */
export const ledgerEntrySchema = z.object({
  id: idSchema,
  /** Its message's, by which a phone knows an entry that is still in its outbox. */
  client_id: idSchema.optional(),
  kind: z.enum(['bill', 'payment']),
  /** Its bill's, unless that is deleted or the reader has blocked its author. */
  title: z.string().nullable(),
  author_id: idSchema,
  payer_id: idSchema,
  shares: z.array(amountSchema),
  created_at: timeSchema,
  cancelled_at: timeSchema.nullable(),
});

export type Transfer = z.infer<typeof transferSchema>;
export type Balances = z.infer<typeof balancesSchema>;
export type Accounts = z.infer<typeof accountsSchema>;
export type OwnBalance = z.infer<typeof ownBalanceSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export function amountOf(amounts: Share[], profileId: string): number {
  return amounts.find(amount => amount.profile_id === profileId)?.paise ?? 0;
}

export function mayCancel(entry: LedgerEntry, profileId: string): boolean {
  const isPayee = entry.kind === 'payment' && amountOf(entry.shares, profileId) > 0;

  return isPayee || entry.author_id === profileId || entry.payer_id === profileId;
}

/**
 * Pairs those who owe with those who are owed, both in order of id. Each transfer squares at least
 * one person. The order does not depend on the amounts, so making one leaves the rest as they were.
 */
export function transfersFor(balances: Share[]): Transfer[] {
  const inOrder = balances.map(balance => ({ ...balance })).sort(byId);
  const creditors = inOrder.filter(({ paise }) => paise > 0);
  const debtors = inOrder.filter(({ paise }) => paise < 0);
  const transfers: Transfer[] = [];

  for (const debtor of debtors) {
    for (const creditor of creditors) {
      const paise = Math.min(-debtor.paise, creditor.paise);
      if (paise === 0) continue;

      transfers.push({ from: debtor.profile_id, to: creditor.profile_id, paise });
      debtor.paise += paise;
      creditor.paise -= paise;
    }
  }
  return transfers;
}

function byId(one: Share, other: Share): number {
  return one.profile_id < other.profile_id ? -1 : 1;
}
