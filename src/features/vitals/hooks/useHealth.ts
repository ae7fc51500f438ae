import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { Loadable } from '@shared/components/QueryView';
import { useProvided } from '@shared/hooks/useProvided';

import type { HealthEngine } from '../engine/healthEngine';
import type { HealthState } from '../store/healthState';

export const HealthEngineContext = createContext<HealthEngine | null>(null);

export function useHealthEngine(): HealthEngine {
  return useProvided(HealthEngineContext);
}

export function useHealth(): HealthState {
  return useStore(useHealthEngine().store);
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
