import type { Tile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@shared/components/EmptyState';

import { TileCard } from './TileCard';

const LARGE_TILES = 4;

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactNode {
  const { t } = useTranslation();

  if (tiles.length === 0) {
    return <EmptyState icon="grid-view" title={t('home.empty')} hint={t('home.emptyHint')} />;
  }

  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map((tile, index) => (
        <TileCard key={tile.id} tile={tile} isLarge={index < LARGE_TILES} />
      ))}
    </View>
  );
}
