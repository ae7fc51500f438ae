import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@shared/session/useSession';

import { createReachability } from '../engine/reachability';

/** What the phone's own settings allow. */
export const ACCESS_KEY = ['notifications', 'access'];

interface NotificationAccess {
  /** Undefined until it is known. Checked again on every return to the app. */
  isAllowed: boolean | undefined;
  hasAsked: boolean;
  /** Shows the system's prompt, unless the system has stopped showing it. */
  ask: () => void;
}

export function useNotificationAccess(): NotificationAccess {
  const {
    device: { notifications },
    queryClient,
    engineOf,
  } = useSession();

  const access = useQuery({
    queryKey: [...ACCESS_KEY, 'allowed'],
    queryFn: notifications.isAllowed,
    staleTime: 0,
  });
  const asking = useMutation({
    mutationFn: () => notifications.requestPermission(),
    async onSuccess() {
      await engineOf(createReachability).refresh();
      await queryClient.invalidateQueries({ queryKey: ACCESS_KEY });
    },
  });

  return { isAllowed: access.data, hasAsked: asking.isSuccess, ask: () => asking.mutate() };
}
