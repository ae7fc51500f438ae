import { notificationPreferencesSchema, type NotificationPreferences } from '@tapri/contract';

import type { Api } from '@shared/services/api';

export const preferenceService = {
  async read(api: Api): Promise<NotificationPreferences> {
    const response = await api.get('/notification-preferences');
    return notificationPreferencesSchema.parse(response.data);
  },

  async change(api: Api, changes: Partial<NotificationPreferences>): Promise<void> {
    await api.patch('/notification-preferences', changes);
  },
};
