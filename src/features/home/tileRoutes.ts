import type { Tile } from '@tapri/contract';

import type { Routes } from '@shared/navigation/routes';
import type { Color } from '@shared/theme/tokens';

/** The screens that a tile may open, each with its tile's colour. */
export const TILE_COLORS = {
  Investing: 'success',
  Prices: 'success',
  Faith: 'violet',
  MiniApps: 'blue',
  Rides: 'accent',
  Weather: 'blue',
  Vitals: 'pink',
} satisfies Partial<Record<keyof Routes, Color>>;

export type KnownTile = Tile & { route: keyof typeof TILE_COLORS };

/** The server may list a tile for a screen that this build does not have. */
export function isKnownTile(tile: Tile): tile is KnownTile {
  return Object.hasOwn(TILE_COLORS, tile.route);
}
