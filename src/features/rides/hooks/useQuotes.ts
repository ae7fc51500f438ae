import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RideComparison, RideRequest } from '@tapri/contract';

import { useSession } from '@shared/session/useSession';

import { rideService } from '../services/rideService';

export function useQuotes(trip: RideRequest): UseQueryResult<RideComparison> {
  const { api } = useSession();

  return useQuery({ queryKey: ['rides', trip], queryFn: () => rideService.compare(api, trip) });
}
