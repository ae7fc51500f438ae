import { useMutation, useQuery } from '@tanstack/react-query';

import { useDevice } from '@shared/device/useDevice';

interface NotificationAccess {
  /** Undefined until it is known. Checked again on every return to the app. */
  isAllowed: boolean | undefined;
  hasAsked: boolean;
  /** Shows the system's prompt, unless the system has stopped showing it. */
  ask: () => void;
}

export function useNotificationAccess(): NotificationAccess {
  const { notifications } = useDevice();

  const access = useQuery({
    queryKey: ['notifications', 'allowed'],
    queryFn: notifications.isAllowed,
    staleTime: 0,
  });
  const asking = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: () => access.refetch(),
  });

  return { isAllowed: access.data, hasAsked: asking.isSuccess, ask: () => asking.mutate() };
}
