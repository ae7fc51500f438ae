import {
  exportSizeSchema,
  signedInDeviceSchema,
  type ExportSize,
  type SignedInDevice,
} from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

export const accountService = {
  async listDevices(api: Api): Promise<SignedInDevice[]> {
    const response = await api.get('/sessions');
    return readList(signedInDeviceSchema, response.data).items;
  },

  async signOutDevice(api: Api, id: string): Promise<void> {
    await api.delete(`/sessions/${id}`);
  },

  async measureExport(api: Api): Promise<ExportSize> {
    const response = await api.get('/me/export/size');
    return exportSizeSchema.parse(response.data);
  },

  async deleteAccount(api: Api): Promise<void> {
    await api.delete('/me');
  },
};
