import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MiniApp } from '@tapri/contract';

import { useLanguage } from '@shared/i18n/language';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSession } from '@shared/session/useSession';

import { miniAppService } from '../services/miniAppService';

export function useMiniApps(): UseQueryResult<MiniApp[]> {
  const { api } = useSession();
  const language = useLanguage();

  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['mini-apps', language],
    queryFn: () => miniAppService.list(api, language),
  });
}
