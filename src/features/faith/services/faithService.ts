import {
  devotionalSchema,
  festivalSchema,
  listOf,
  verseSchema,
  type Devotional,
  type Festival,
  type Verse,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const faithService = {
  async listVerses(api: Api): Promise<Verse[]> {
    const response = await api.get('/verses');
    return listOf(verseSchema).parse(response.data).items;
  },

  async listFestivals(api: Api): Promise<Festival[]> {
    const response = await api.get('/festivals');
    return listOf(festivalSchema).parse(response.data).items;
  },

  async listDevotionals(api: Api): Promise<Devotional[]> {
    const response = await api.get('/devotionals');
    return listOf(devotionalSchema).parse(response.data).items;
  },
};
