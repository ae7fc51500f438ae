import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Place, Point } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@shared/device/useDevice';
import { useDebounced } from '@shared/hooks/useDebounced';
import { useSession } from '@shared/session/useSession';

import { toPickedPlace, type PickedPlace } from '../pickedPlace';
import { placeService } from '../services/placeService';

const PLAIN_NAMES = { pin: 'places.pinnedSpot', device: 'places.myLocation' } as const;

export function usePlaceSearch(typed: string, near?: Point): UseQueryResult<Place[]> {
  const { api } = useSession();
  const text = useDebounced(typed);

  return useQuery({
    queryKey: ['places', 'search', text, near],
    queryFn: () => placeService.search(api, text, near),
    placeholderData: keepPreviousData,
  });
}

/** Names a point after the nearest listed place. One that cannot be named is still usable. */
export function usePlaceAt(): (point: Point, source: 'pin' | 'device') => Promise<PickedPlace> {
  const { t } = useTranslation();
  const { api } = useSession();

  return async (point, source) => {
    const nearest = await placeService.nearest(api, point).then(toPickedPlace, () => null);
    const name = nearest ? t('places.near', { name: nearest.name }) : t(PLAIN_NAMES[source]);

    return { ...point, name, region: nearest?.region, source };
  };
}

export function usePinnedPlace(point: Point): PickedPlace | undefined {
  const placeAt = usePlaceAt();

  return useQuery({ queryKey: ['places', 'pin', point], queryFn: () => placeAt(point, 'pin') })
    .data;
}

/** A mutation, not a query, because it may ask for a permission. */
export function useLocateMe(): UseMutationResult<PickedPlace | 'denied', Error, void> {
  const { locator } = useDevice();
  const placeAt = usePlaceAt();

  return useMutation({
    async mutationFn() {
      if (!(await locator.requestAccess())) return 'denied';

      // A pickup has to be at the right gate, and the network's position is only near it.
      const position = await locator
        .readPosition('gps')
        .catch(() => locator.readPosition('network'));
      return placeAt(position, 'device');
    },
  });
}
