import {
  devotionalSchema,
  festivalSchema,
  verseSchema,
  type Devotional,
  type Festival,
  type Language,
  type Verse,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const faithService = {
  async listVerses(api: Api, lang: Language): Promise<Verse[]> {
    const response = await api.get('/verses', { params: { lang } });
    return readList(verseSchema, response.data).items;
  },

  async listFestivals(api: Api, lang: Language): Promise<Festival[]> {
    const response = await api.get('/festivals', { params: { lang } });
    return readList(festivalSchema, response.data).items;
  },

  async listDevotionals(api: Api): Promise<Devotional[]> {
    const response = await api.get('/devotionals');
    return readList(devotionalSchema, response.data).items;
  },
};
