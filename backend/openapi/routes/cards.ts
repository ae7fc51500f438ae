import {
  accountsSchema,
  balancesSchema,
  idParamsSchema,
  ledgerEntrySchema,
  ledgerParamsSchema,
  listOf,
  messageSchema,
  ownBalanceSchema,
  upiIdChangeSchema,
} from '@tapri/contract';

import { cursorQuerySchema } from '../../src/db/cursor';
import type { Route } from '../route';

export const CARD_ROUTES: Route[] = [
  {
    method: 'get',
    path: '/open-cards',
    summary: "List the plans to come and the past week's open polls",
    answer: listOf(messageSchema),
  },
  {
    method: 'get',
    path: '/balances',
    summary: 'List the chats in which the caller owes or is owed',
    answer: listOf(ownBalanceSchema),
  },
  {
    method: 'get',
    path: '/conversations/:id/balances',
    summary: "Read a chat's balances, and the transfers that settle them",
    params: idParamsSchema,
    answer: balancesSchema,
  },
  {
    method: 'get',
    path: '/conversations/:id/accounts',
    summary: "Read a chat's balances with its UPI IDs and the caller's reminders",
    params: idParamsSchema,
    answer: accountsSchema,
  },
  {
    method: 'put',
    path: '/conversations/:id/upi-id',
    summary: "Set or remove the caller's UPI ID in a chat",
    params: idParamsSchema,
    body: upiIdChangeSchema,
  },
  {
    method: 'get',
    path: '/conversations/:id/ledger',
    summary: "List a chat's bills and payments",
    params: idParamsSchema,
    query: cursorQuerySchema,
    answer: listOf(ledgerEntrySchema),
  },
  {
    method: 'delete',
    path: '/conversations/:id/ledger/:entry_id',
    summary: 'Cancel a bill, or undo a payment',
    params: ledgerParamsSchema,
  },
];
