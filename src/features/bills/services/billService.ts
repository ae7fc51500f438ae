import {
  accountsSchema,
  ledgerEntrySchema,
  ownBalanceSchema,
  type Accounts,
  type LedgerEntry,
  type List,
  type OwnBalance,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const billService = {
  async ownBalances(api: Api): Promise<OwnBalance[]> {
    const response = await api.get('/balances');
    return readList(ownBalanceSchema, response.data).items;
  },

  async accounts(api: Api, chatId: string): Promise<Accounts> {
    const response = await api.get(`/conversations/${chatId}/accounts`);
    return accountsSchema.parse(response.data);
  },

  async ledger(api: Api, chatId: string, cursor?: string): Promise<List<LedgerEntry>> {
    const response = await api.get(`/conversations/${chatId}/ledger`, { params: { cursor } });
    return readList(ledgerEntrySchema, response.data);
  },

  async cancel(api: Api, chatId: string, entryId: string): Promise<void> {
    await api.delete(`/conversations/${chatId}/ledger/${entryId}`);
  },

  async setUpiId(api: Api, chatId: string, upi_id: string | null): Promise<void> {
    await api.put(`/conversations/${chatId}/upi-id`, { upi_id });
  },
};
