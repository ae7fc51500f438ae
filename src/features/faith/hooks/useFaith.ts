import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Devotional, Festival, Verse } from '@tapri/contract';

import { useLanguage } from '@shared/i18n/language';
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
  const language = useLanguage();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['faith', language],
    async queryFn() {
      const [verses, festivals, devotionals] = await Promise.all([
        faithService.listVerses(api, language),
        faithService.listFestivals(api, language),
        faithService.listDevotionals(api),
      ]);

      return { verses, festivals, devotionals };
    },
  });
}
