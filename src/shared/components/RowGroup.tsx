import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A card that holds list rows from edge to edge. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="overflow-hidden rounded-card bg-surface py-1">{children}</View>;
}
