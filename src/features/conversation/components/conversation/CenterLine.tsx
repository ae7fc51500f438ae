import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';

/** A line in a conversation that nobody wrote, such as the day. */
export function CenterLine({ children }: { children: string }): ReactNode {
  return (
    <View className="items-center px-8 py-2">
      <View className="max-w-full rounded-card bg-surface px-3.5 py-1">
        <Text variant="detail" color="secondary" className="text-center">
          {children}
        </Text>
      </View>
    </View>
  );
}
