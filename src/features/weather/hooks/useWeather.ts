import { useQuery, useQueryClient } from '@tanstack/react-query';
import { outlookAt, type Weather } from '@tapri/contract';
import { isEqual } from 'es-toolkit';

import { pickedPlaceSchema, usePlaceAt, type PickedPlace } from '@features/places';
import type { Loadable } from '@shared/components/QueryView';
import { useDevice } from '@shared/device/useDevice';
import { useNow } from '@shared/hooks/useNow';
import { ApiError } from '@shared/services/apiError';
import { KEPT_OFFLINE } from '@shared/session/queryClient';
import { useSaved } from '@shared/session/useSaved';
import { useSession } from '@shared/session/useSession';

import { weatherService } from '../services/weatherService';

const MINUTE_MS = 60_000;
const REFRESH_MS = 10 * MINUTE_MS;

export interface Report extends Weather {
  place: PickedPlace;
  minutesOld: number;
}

/** The place whose weather the member follows: undefined while it is read, null if none. */
export function useWeatherPlace(): [PickedPlace | null | undefined, (place: PickedPlace) => void] {
  const queryClient = useQueryClient();
  const [chosen, save] = useSaved('weatherPlace', pickedPlaceSchema);

  function choose(place: PickedPlace): void {
    if (isEqual(place, chosen)) return;

    save(place);
    // A query that is kept offline stays on the phone until it is removed.
    queryClient.removeQueries({ queryKey: ['weather'] });
  }

  return [chosen, choose];
}

/** The forecast from this hour on. It never asks for a permission. */
export function useWeatherReport(chosen: PickedPlace): Loadable<Report> {
  const { api } = useSession();
  const { locator } = useDevice();
  const placeAt = usePlaceAt();
  const now = useNow();

  async function followDevice(): Promise<PickedPlace> {
    if (chosen.source !== 'device' || !(await locator.hasAccess())) return chosen;

    return placeAt(await locator.readPosition(), 'device');
  }

  const { data, error, isFetching, refetch } = useQuery({
    ...KEPT_OFFLINE,
    queryKey: ['weather', chosen],
    async queryFn() {
      const place = await followDevice().catch(() => chosen);
      return { ...(await weatherService.at(api, place)), place };
    },
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
  });
  if (!data) return { data, error, refetch };

  const outlook = outlookAt(now, [data.current, ...data.hours]);
  if (!outlook) {
    const failure = error ?? new ApiError('weather_unavailable');
    return { data: undefined, error: isFetching ? null : failure, refetch };
  }

  const minutesOld = Math.floor((now - Date.parse(data.updated_at)) / MINUTE_MS);
  return { data: { ...data, ...outlook, minutesOld }, error, refetch };
}
