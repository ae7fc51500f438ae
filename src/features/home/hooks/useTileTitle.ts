import type { Tile } from '@tapri/contract';
import { useTranslation } from 'react-i18next';

import { isTileScreen } from '../tileRoutes';

/** Translates the title that a tile ships with. One that the operator wrote shows as written. */
export function useTileTitle({ title, route }: Tile): string {
  const { t } = useTranslation();
  if (!isTileScreen(route)) return title;

  const key = `home.tileTitles.${route}` as const;
  return title === t(key, { lng: 'en' }) ? t(key) : title;
}
