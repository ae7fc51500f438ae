import type { Tile } from '@tapri/contract';

import type { Routes } from '@shared/navigation/routes';
import type { Color } from '@shared/theme/tokens';

/** The screens that a tile may open, each with its tile's colour. */
export const TILE_COLORS = {
  Vitals: 'pink',
  Rides: 'accent',
  Prices: 'success',
  Faith: 'violet',
  Weather: 'blue',
  Investing: 'success',
  MiniApps: 'pink',
} satisfies Partial<Record<keyof Routes, Color>>;

export function isTileScreen(route: string): route is keyof typeof TILE_COLORS {
  return Object.hasOwn(TILE_COLORS, route);
}

/** A tile opens a screen or a mini-app. The server may name a screen that this build lacks. */
export function canOpen({ route }: Tile): boolean {
  return isTileScreen(route) || route.startsWith('https://');
}
