import {
  MAX_NUMBERS_PER_MATCH,
  profilePageSchema,
  publicProfileSchema,
  toPhoneNumber,
  type ProfilePage,
  type PublicProfile,
} from '@tapri/contract';
import { chunk, compact, uniq } from 'es-toolkit';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const peopleService = {
  async get(api: Api, profileId: string): Promise<ProfilePage> {
    const response = await api.get(`/profiles/${profileId}`);
    return profilePageSchema.parse(response.data);
  },

  async search(api: Api, q: string): Promise<PublicProfile[]> {
    const response = await api.get('/profiles', { params: { q } });
    return readList(publicProfileSchema, response.data).items;
  },

  async matchNumbers(api: Api, typedNumbers: string[]): Promise<PublicProfile[]> {
    const batches = chunk(uniq(compact(typedNumbers.map(toPhoneNumber))), MAX_NUMBERS_PER_MATCH);
    const responses = await Promise.all(
      batches.map(numbers => api.post('/contacts/match', { numbers })),
    );

    return responses.flatMap(response => readList(publicProfileSchema, response.data).items);
  },
};
