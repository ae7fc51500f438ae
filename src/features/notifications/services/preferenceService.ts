import type { FetchQueryOptions } from '@tanstack/react-query';
import { notificationPreferencesSchema, type NotificationPreferences } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { KEPT_OFFLINE } from '@shared/session/queryClient';

export const PREFERENCES_KEY = ['notifications', 'preferences'];

export const preferenceService = {
  async read(api: Api): Promise<NotificationPreferences> {
    const response = await api.get('/notification-preferences');
    return notificationPreferencesSchema.parse(response.data);
  },

  async change(api: Api, changes: Partial<NotificationPreferences>): Promise<void> {
    await api.patch('/notification-preferences', changes);
  },
};

export function preferencesQuery(api: Api): FetchQueryOptions<NotificationPreferences> {
  return {
    ...KEPT_OFFLINE,
    queryKey: PREFERENCES_KEY,
    queryFn: () => preferenceService.read(api),
    // Every message looks at them, and the server says when they change.
    staleTime: Infinity,
  };
}
