import {
  caseSchema,
  decisionSchema,
  queueSizeSchema,
  type Case,
  type Decision,
  type List,
  type QueueSize,
  type Ruling,
  type Verdict,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export type DecisionList = 'appeals' | 'decisions';

export const queueService = {
  async measure(api: Api): Promise<QueueSize> {
    const response = await api.get('/reports/count');
    return queueSizeSchema.parse(response.data);
  },

  async listCases(api: Api, cursor?: string): Promise<List<Case>> {
    const response = await api.get('/reports', { params: { cursor } });
    return readList(caseSchema, response.data);
  },

  async listDecisions(api: Api, list: DecisionList, cursor?: string): Promise<List<Decision>> {
    const response = await api.get(`/${list}`, { params: { cursor } });
    return readList(decisionSchema, response.data);
  },

  async settle(api: Api, caseId: string, verdict: Verdict, ruling: Partial<Ruling>): Promise<void> {
    await api.post(`/reports/${caseId}/${verdict}`, ruling);
  },

  async review(
    api: Api,
    decisionId: string,
    outcome: 'undo' | 'uphold',
    reason: string,
  ): Promise<void> {
    await api.post(`/decisions/${decisionId}/${outcome}`, { reason });
  },
};
