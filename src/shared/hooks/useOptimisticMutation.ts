import {
  hashKey,
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useToast } from '../components/Toast';

interface Options<Data, Input> {
  queryKey: QueryKey;
  mutationFn: (input: Input) => Promise<unknown>;
  /** The query's data as it will be once the server agrees. */
  predict: (data: Data, input: Input) => Data;
}

/** Shows an action's result at once, and rolls it back with a toast if the server refuses. */
export function useOptimisticMutation<Data, Input>({
  queryKey,
  mutationFn,
  predict,
}: Options<Data, Input>): UseMutationResult<unknown, Error, Input> {
  const queryClient = useQueryClient();
  const toast = useToast();

  return useMutation({
    mutationFn,
    mutationKey: queryKey,
    // Changes to the same data go one at a time, so the server gets them in the order of the taps.
    scope: { id: hashKey(queryKey) },
    async onMutate(input) {
      await queryClient.cancelQueries({ queryKey });

      const before = queryClient.getQueryData<Data>(queryKey);
      if (before) queryClient.setQueryData<Data>(queryKey, predict(before, input));
      return before;
    },
    onError(error, _input, before) {
      queryClient.setQueryData<Data>(queryKey, before);
      toast.showError(error);
    },
    // Also after a failure, because the server may have acted and only its answer been lost.
    onSettled() {
      const isLast = queryClient.isMutating({ mutationKey: queryKey, exact: true }) === 1;
      if (isLast) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
