import { useQuery } from '@tanstack/react-query';

import { useToday } from '@shared/hooks/useToday';
import { useSession } from '@shared/session/useSession';

import { healthService } from '../services/healthService';
import { checkInOn } from '../store/healthState';
import { useHealth } from './useHealth';

/** Whether a member who wants to be asked has yet to check in today, on any of their phones. */
export function useIsCheckInDue(wantsAsking: boolean): boolean {
  const { api } = useSession();
  const today = useToday();
  const health = useHealth();
  const isDueHere = wantsAsking && !checkInOn(health, today);

  const { data: isDoneElsewhere } = useQuery({
    queryKey: ['checked in', today, health.clearedAt],
    queryFn: async () =>
      (await healthService.entriesFrom(api, today)).some(({ day }) => day === today),
    enabled: isDueHere,
  });

  return isDueHere && !isDoneElsewhere;
}
