import type { Tile } from '@tapri/contract';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@shared/components/EmptyState';

import { TileCard } from './TileCard';

const WINDOW_WIDTH_PER_TILE = 88;

export function TileGrid({ tiles }: { tiles: Tile[] }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columns = clamp(Math.floor(width / (WINDOW_WIDTH_PER_TILE * fontScale)), 2, 4);

  if (tiles.length === 0) {
    return <EmptyState icon="grid-view" title={t('home.empty')} hint={t('home.emptyHint')} />;
  }

  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {tiles.map(tile => (
        <View
          key={tile.id}
          className="p-[3px]"
          style={{ width: `${Math.floor(1000 / columns) / 10}%` }}
        >
          <TileCard tile={tile} />
        </View>
      ))}
    </View>
  );
}
