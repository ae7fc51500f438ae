import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { traditionSchema, type Tradition } from '@tapri/contract';

import { useOptimisticMutation } from '@shared/hooks/useOptimisticMutation';
import { useSession } from '@shared/session/useSession';

const STORAGE_KEY = 'traditions';
const QUERY_KEY = [STORAGE_KEY];

/** The member's choice, which is saved on the phone and sent nowhere. */
export function useTraditions(): UseQueryResult<Tradition[]> {
  const { storage } = useSession();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await storage.read(STORAGE_KEY, traditionSchema.array())) ?? [],
  });
}

export function useSaveTraditions(): (traditions: Tradition[]) => void {
  const { storage } = useSession();

  return useOptimisticMutation<Tradition[], Tradition[]>({
    queryKey: QUERY_KEY,
    mutationFn: traditions => storage.write(STORAGE_KEY, traditions),
    predict: (_before, traditions) => traditions,
  }).mutate;
}
