import type { Tile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@shared/components/Card';
import { isIconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';
import { tintFor } from '@shared/theme/tints';

import { useTileTitle } from '../hooks/useTileTitle';
import { isTileScreen, TILE_COLORS } from '../tileRoutes';

export function TileCard({ tile, isLarge }: { tile: Tile; isLarge: boolean }): ReactNode {
  const { id, icon, route } = tile;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = useTileTitle(tile);

  function open(): void {
    if (isTileScreen(route)) navigation.navigate(route);
    else navigation.navigate('MiniApp', { title, url: route });
  }

  const badge = (
    <IconBadge
      icon={isIconName(icon) ? icon : 'apps'}
      color={isTileScreen(route) ? TILE_COLORS[route] : tintFor(id)}
    />
  );

  if (!isLarge) {
    return (
      <Card className="grow basis-1/4 items-center gap-2" onPress={open}>
        {badge}
        <Text variant="label" className="-mx-3 text-center">
          {title}
        </Text>
      </Card>
    );
  }

  return (
    <Card className="grow basis-2/5 gap-0.5" onPress={open}>
      {badge}
      <Text variant="strong" className="pt-2">
        {title}
      </Text>
      {isTileScreen(route) && (
        <Text variant="caption" color="secondary">
          {t(`home.tileHints.${route}`)}
        </Text>
      )}
    </Card>
  );
}
