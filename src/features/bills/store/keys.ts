import type { QueryKey } from '@tanstack/react-query';

export const MONEY_KEY = ['money'];
export const OWN_BALANCES_KEY = [...MONEY_KEY, 'own'];

export function accountsKeyOf(chatId: string): QueryKey {
  return [...MONEY_KEY, 'accounts', chatId];
}

export function ledgerKeyOf(chatId: string): QueryKey {
  return [...MONEY_KEY, 'ledger', chatId];
}
