import { useQuery } from '@tanstack/react-query';
import { outlookAt, type Weather } from '@tapri/contract';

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

interface Whereabouts {
  place: PickedPlace;
  /** The member follows their location, and the phone no longer gives it. */
  isLastKnown?: boolean;
}

export interface Report extends Weather, Whereabouts {
  minutesOld: number;
}

/** The place whose weather the member follows: undefined while it is read, null if none. */
export function useWeatherPlace(): [PickedPlace | null | undefined, (place: PickedPlace) => void] {
  return useSaved('weatherPlace', pickedPlaceSchema);
}

/** The forecast from this hour on. It never asks for a permission. */
export function useWeatherReport(chosen: PickedPlace): Loadable<Report> {
  const { api, queryClient } = useSession();
  const { locator } = useDevice();
  const placeAt = usePlaceAt();
  const now = useNow();
  const queryKey = ['weather', chosen];

  async function findPlace(): Promise<Whereabouts> {
    if (chosen.source !== 'device') return { place: chosen };

    const point = (await locator.hasAccess()) && (await locator.readPosition().catch(() => null));
    if (point) return { place: await placeAt(point, 'device') };

    const place = queryClient.getQueryData<Whereabouts>(queryKey)?.place ?? chosen;
    return { place, isLastKnown: true };
  }

  const { data, error, isFetching, refetch } = useQuery({
    ...KEPT_OFFLINE,
    queryKey,
    async queryFn() {
      const found = await findPlace();
      const weather = await weatherService.at(api, found.place);

      // Another place's forecast stays on the phone until there is one to replace it.
      queryClient.removeQueries({ queryKey: ['weather'], type: 'inactive', fetchStatus: 'idle' });
      return { ...weather, ...found };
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
