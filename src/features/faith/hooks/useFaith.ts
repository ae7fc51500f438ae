import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Devotional, Festival, Verse } from '@tapri/contract';

import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { faithService } from '../services/faithService';

interface Faith {
  verses: Verse[];
  festivals: Festival[];
  devotionals: Devotional[];
}

/** All that the hub can show, for every tradition. */
export function useFaith(): UseQueryResult<Faith> {
  const { api } = useSession();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['faith'],
    async queryFn() {
      const [verses, festivals, devotionals] = await Promise.all([
        faithService.listVerses(api),
        faithService.listFestivals(api),
        faithService.listDevotionals(api),
      ]);

      return { verses, festivals, devotionals };
    },
  });
}
