import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tintFor } from '@shared/theme/tints';
import { colors } from '@shared/theme/tokens';

const FAINT = '3d';

/** A card in a faint wash of an avatar's colour. It fills its parent and centres its children. */
export function Tint({ of, children }: { of: { id: string }; children: ReactNode }): ReactNode {
  return (
    <View className="flex-1 overflow-hidden rounded-card bg-ground">
      <View
        className="flex-1 items-center justify-center"
        style={{ backgroundColor: colors[tintFor(of.id)] + FAINT }}
      >
        {children}
      </View>
    </View>
  );
}
