import { useQuery, useQueryClient } from '@tanstack/react-query';
import type * as z from 'zod';

import { useToast } from '../components/Toast';
import type { ChoiceKey } from '../storage/keys';
import { useSession } from './useSession';

/** State that stays on this phone until sign-out: undefined while it is read, null if unset. */
export function useSaved<Value>(
  key: ChoiceKey,
  schema: z.ZodType<Value>,
): [Value | null | undefined, (value: Value) => void] {
  const { storage } = useSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const queryKey = ['saved', key];

  const { data } = useQuery({
    queryKey,
    queryFn: () => storage.read(key, schema),
    staleTime: Infinity,
  });

  function save(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    storage.write(key, value).catch(toast.showError);
  }

  return [data, save];
}
