import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@shared/components/Skeleton';
import { useBottomSpace } from '@shared/navigation/useBottomSpace';

/** Holds the place of a clip's author and caption. */
export function ClipSkeleton(): ReactNode {
  const paddingBottom = useBottomSpace();

  return (
    <View className="mt-auto" style={{ paddingBottom }}>
      <Skeleton shape="rows" count={1} />
    </View>
  );
}
