import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { useStore } from 'zustand';

import type { Loadable } from '@shared/components/QueryView';
import { entriesOf } from '@shared/outbox/entry';
import { useWaiting } from '@shared/outbox/useOutbox';
import { useSession } from '@shared/session/useSession';

import { createHealthEngine, type HealthEngine } from '../engine/healthEngine';
import { CHECK_IN, SYMPTOMS, type HealthState } from '../store/healthState';

export function useHealthEngine(): HealthEngine {
  return useSession().engineOf(createHealthEngine);
}

export function useHealth(): HealthState {
  const copy = useStore(useHealthEngine().store);
  const unsent = useWaiting(entries =>
    keyBy(entriesOf(CHECK_IN, entries), entry => entry.payload.day),
  );
  const unsentSymptoms = useWaiting(entries =>
    Object.fromEntries(
      entriesOf(SYMPTOMS, entries).map(({ payload }) => [payload.day, payload.symptoms]),
    ),
  );

  return { ...copy, unsent, symptoms: { ...copy.symptoms, ...unsentSymptoms } };
}

/** React Query decides when to refresh. The data stays in the one copy that a deletion erases. */
export function useFreshHealth(): Loadable<HealthState> {
  const engine = useHealthEngine();
  const health = useHealth();
  const { error, refetch } = useQuery({
    queryKey: ['health'],
    queryFn: () => engine.refresh().then(() => null),
    staleTime: 0,
  });

  return { data: health.isDownloaded ? health : undefined, error, refetch };
}
