import {
  devotionalSchema,
  festivalSchema,
  listOf,
  verseSchema,
  type Devotional,
  type Festival,
  type Language,
  type Verse,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const faithService = {
  async listVerses(api: Api, lang: Language): Promise<Verse[]> {
    const response = await api.get('/verses', { params: { lang } });
    return listOf(verseSchema).parse(response.data).items;
  },

  async listFestivals(api: Api, lang: Language): Promise<Festival[]> {
    const response = await api.get('/festivals', { params: { lang } });
    return listOf(festivalSchema).parse(response.data).items;
  },

  async listDevotionals(api: Api): Promise<Devotional[]> {
    const response = await api.get('/devotionals');
    return listOf(devotionalSchema).parse(response.data).items;
  },
};
