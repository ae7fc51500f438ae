import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMessageEngine, type Transcript } from '@features/messages';

const ROWS_THAT_FILL_A_SCREEN = 20;

export interface Paging {
  hasMore: boolean;
  hasFailed: boolean;
  load: () => void;
}

function usePaging(hasMore: boolean, loadPage: () => Promise<void>, isWanted = false): Paging {
  const { mutate, isPending, isError } = useMutation({ mutationFn: loadPage });
  const canLoad = hasMore && !isPending;

  useEffect(() => {
    if (isWanted && canLoad && !isError) mutate();
  }, [isWanted, canLoad, isError, mutate]);

  return { hasMore, hasFailed: isError, load: () => canLoad && mutate() };
}

export function useHistoryPaging(
  { chatId, from, hasNewer }: Transcript,
  rowCount: number,
): { older: Paging; newer: Paging } {
  const { history } = useMessageEngine();

  return {
    // A list too short to scroll never reports reaching its start again.
    older: usePaging(
      from !== null,
      () => history.loadOlder(chatId),
      rowCount < ROWS_THAT_FILL_A_SCREEN,
    ),
    newer: usePaging(hasNewer, () => history.loadNewer(chatId)),
  };
}
