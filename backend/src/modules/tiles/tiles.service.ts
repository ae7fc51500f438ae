import type { Tile } from '@tapri/contract';

import type { Actor } from '../../actor';
import { tiles } from './tiles.tables';

export function listTiles(me: Actor): Promise<Tile[]> {
  return me.db.select().from(tiles).orderBy(tiles.order, tiles.id);
}
