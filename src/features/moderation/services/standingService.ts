import {
  bulletinSchema,
  readableItemsOf,
  standingSchema,
  type Appeal,
  type Bulletin,
  type Language,
  type NewReport,
  type Standing,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

const heardStandingSchema = standingSchema.extend({
  sanctions: readableItemsOf(standingSchema.shape.sanctions.element),
  reports: readableItemsOf(standingSchema.shape.reports.element),
});

export const standingService = {
  async report(api: Api, report: NewReport): Promise<void> {
    await api.post('/reports', report);
  },

  async get(api: Api): Promise<Standing> {
    const response = await api.get('/me/standing');
    return heardStandingSchema.parse(response.data);
  },

  async markSeen(api: Api): Promise<void> {
    await api.put('/me/standing/seen');
  },

  async appeal(api: Api, appeal: Appeal): Promise<void> {
    await api.post('/appeals', appeal);
  },

  async listBulletins(api: Api, lang: Language): Promise<Bulletin[]> {
    const response = await api.get('/bulletins', { params: { lang } });
    return readList(bulletinSchema, response.data).items;
  },
};
