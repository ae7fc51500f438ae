import type { Tile } from '@tapri/contract';
import type { ReactNode } from 'react';

import { isIconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useAppNavigation } from '@shared/navigation/routes';
import { tintFor } from '@shared/theme/tints';

import { useTileTitle } from '../hooks/useTileTitle';
import { isTileScreen, TILE_COLORS } from '../tileRoutes';

export function TileCard({ tile }: { tile: Tile }): ReactNode {
  const { id, icon, route } = tile;
  const navigation = useAppNavigation();
  const title = useTileTitle(tile);

  function open(): void {
    if (isTileScreen(route)) navigation.navigate(route);
    else navigation.navigate('MiniApp', { title, url: route });
  }

  return (
    <Touchable onPress={open} className="grow items-center gap-1.5 rounded-card bg-surface py-3">
      <IconBadge
        icon={isIconName(icon) ? icon : 'apps'}
        color={isTileScreen(route) ? TILE_COLORS[route] : tintFor(id)}
      />
      <Text variant="label" className="text-center">
        {title}
      </Text>
    </Touchable>
  );
}
