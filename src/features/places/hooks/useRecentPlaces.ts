import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { useSaved } from '@shared/session/useSaved';

import { keyOf, pickedPlaceSchema, type PickedPlace } from '../pickedPlace';

const MAX_RECENT_PLACES = 8;
const recentPlacesSchema = z.array(pickedPlaceSchema);

interface RecentPlaces {
  /** Newest first. */
  places: PickedPlace[];
  add(place: PickedPlace): void;
}

export function useRecentPlaces(): RecentPlaces {
  const [saved, save] = useSaved('recentPlaces', recentPlacesSchema);
  const places = saved ?? [];

  return {
    places,
    add(place) {
      // The list holds what the member chose, and no trail of where they have been.
      if (place.source === 'device') return;

      save(uniqBy([place, ...places], keyOf).slice(0, MAX_RECENT_PLACES));
    },
  };
}
