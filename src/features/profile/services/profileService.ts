import {
  handleStatusSchema,
  profileSchema,
  type NewProfile,
  type Profile,
  type ProfileChanges,
} from '@tapri/contract';
import { omit } from 'es-toolkit';

import type { LocalFile } from '@shared/device/media';
import type { Device } from '@shared/device/types';
import type { Api } from '@shared/services/api';
import { codeOf } from '@shared/services/apiError';
import { shrink } from '@shared/services/shrink';
import { uploadFile } from '@shared/services/upload';

export const profileService = {
  async create(api: Api, fields: NewProfile): Promise<Profile> {
    const response = await api
      .post('/me', { ...fields, accepts_terms: true })
      .catch((error: unknown) => {
        // An earlier try was saved, but its answer never arrived.
        if (codeOf(error) === 'profile_exists')
          return api.patch('/me', omit(fields, ['birth_date']));
        throw error;
      });

    return profileSchema.parse(response.data);
  },

  async change(api: Api, changes: ProfileChanges): Promise<Profile> {
    const response = await api.patch('/me', changes);
    return profileSchema.parse(response.data);
  },

  /** Resolves with the id to give as `avatar_id`. */
  async uploadAvatar(api: Api, { files, shrinker }: Device, photo: LocalFile): Promise<string> {
    const attachment = await uploadFile(api, files, { file: await shrink(shrinker, photo) });
    return attachment.id;
  },

  async isHandleAvailable(api: Api, handle: string): Promise<boolean> {
    const response = await api.get('/handle-status', { params: { handle } });
    return handleStatusSchema.parse(response.data).available;
  },
};
