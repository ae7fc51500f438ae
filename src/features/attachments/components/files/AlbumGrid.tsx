import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';

const TILES = 4;

interface Props<Picture> {
  pictures: Picture[];
  /** The last tile is covered by a count of the rest, when there are more. */
  renderTile: (picture: Picture, place: { index: number; isCovered: boolean }) => ReactNode;
}

/** The first four of some pictures. Of three, the first takes a whole row. */
export function AlbumGrid<Picture>({ pictures, renderTile }: Props<Picture>): ReactNode {
  const more = pictures.length - TILES;

  return (
    <View className="w-60 flex-row flex-wrap gap-0.5 overflow-hidden rounded-card">
      {pictures.slice(0, TILES).map((picture, index) => {
        const isWide = pictures.length === 3 && index === 0;
        const isCovered = more > 0 && index === TILES - 1;

        return (
          <View key={index} className={clsx('h-28 grow bg-ground/40', isWide ? 'w-full' : 'w-2/5')}>
            {renderTile(picture, { index, isCovered })}
            {isCovered && (
              <View className="pointer-events-none absolute inset-0 items-center justify-center bg-ground/60">
                <Text variant="title">+{more}</Text>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
