import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@shared/components/Card';
import { EmptyState } from '@shared/components/EmptyState';
import { isIconName } from '@shared/components/Icon';
import { IconBadge } from '@shared/components/IconBadge';
import { Text } from '@shared/components/Text';
import { useAppNavigation } from '@shared/navigation/routes';

import { TILE_COLORS, type KnownTile } from '../tileRoutes';

export function TileGrid({ tiles }: { tiles: KnownTile[] }): ReactNode {
  const { t } = useTranslation();

  if (tiles.length === 0)
    return <EmptyState icon="grid-view" title={t('home.empty')} hint={t('home.emptyHint')} />;

  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(tile => (
        <TileCard key={tile.id} tile={tile} />
      ))}
    </View>
  );
}

function TileCard({ tile }: { tile: KnownTile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card className="grow basis-2/5 gap-0.5" onPress={() => navigation.navigate(tile.route)}>
      <IconBadge
        icon={isIconName(tile.icon) ? tile.icon : 'apps'}
        color={TILE_COLORS[tile.route]}
      />
      <Text variant="strong" className="pt-2">
        {tile.title}
      </Text>
      <Text variant="caption" color="secondary">
        {t(`home.tileHints.${tile.route}`)}
      </Text>
    </Card>
  );
}
