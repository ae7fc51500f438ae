import type { FetchQueryOptions } from '@tanstack/react-query';
import { notificationPreferencesSchema, type NotificationPreferences } from '@tapri/contract';

import type { Api } from '@shared/services/api';
import { KEPT_OFFLINE } from '@shared/session/queryClient';

export const PREFERENCES_KEY = ['notifications', 'preferences'];

// Each message that comes while the app is in front looks at them.
const FRESH_MS = 10 * 60_000;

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
    staleTime: FRESH_MS,
  };
}
