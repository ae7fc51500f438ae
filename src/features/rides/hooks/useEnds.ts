import type { RideCard } from '@tapri/contract';
import { useEffect, useState } from 'react';

import { useLocateMe } from '@features/places';

import type { Ends } from '../components/TripCard';

interface TripEnds {
  ends: Ends;
  setEnds: (ends: Ends) => void;
  isLocating: boolean;
}

/** A trip to a card's drop starts from where the member is, unless they choose a pickup first. */
export function useEnds(sharedDrop: RideCard['drop'] | undefined): TripEnds {
  const [ends, setEnds] = useState<Ends>({
    drop: sharedDrop && { ...sharedDrop, source: 'search' },
  });
  const { mutate: locateMe, isPending } = useLocateMe();

  useEffect(() => {
    if (!sharedDrop) return;

    locateMe(undefined, {
      onSuccess(here) {
        if (here !== 'denied') setEnds(chosen => ({ ...chosen, pickup: chosen.pickup ?? here }));
      },
    });
  }, [sharedDrop, locateMe]);

  return { ends, setEnds, isLocating: isPending };
}
