import { caseSchema, type Case, type List, type NewReport } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export interface Ruling {
  caseId: string;
  verdict: 'hide' | 'dismiss';
}

export const reportService = {
  async file(api: Api, report: NewReport): Promise<void> {
    await api.post('/reports', report);
  },

  async listCases(api: Api, cursor?: string): Promise<List<Case>> {
    const response = await api.get('/reports', { params: { cursor } });
    return readList(caseSchema, response.data);
  },

  async settle(api: Api, { caseId, verdict }: Ruling): Promise<void> {
    await api.post(`/reports/${caseId}/${verdict}`);
  },
};
