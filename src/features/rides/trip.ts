import type { Point } from '@tapri/contract';
import { compact } from 'es-toolkit';

import type { PickedPlace } from '@features/places';

export interface Trip {
  pickup: PickedPlace;
  drop: PickedPlace;
}

/** To about a metre. */
export function coordinatesOf({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** What to paste into a provider's search. A pin's name says only what it is near. */
export function addressOf(drop: PickedPlace): string {
  return drop.source === 'search'
    ? compact([drop.name, drop.region]).join(', ')
    : coordinatesOf(drop);
}
