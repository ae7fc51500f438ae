import type { QueryKey } from '@tanstack/react-query';
import type { ServerEvent } from '@tapri/contract';
import { useEffect } from 'react';

import { useSession } from './useSession';

/** Refetches queries when the server says they changed, and after a gap in the connection. */
export function useRefetchOn(event: ServerEvent, queryKey: QueryKey): void {
  const { socket, queryClient } = useSession();

  useEffect(() => {
    const refetch = (): void => void queryClient.invalidateQueries({ queryKey });
    const subscriptions = [socket.on(event, refetch), socket.onConnect(refetch)];

    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [socket, queryClient, event, queryKey]);
}
