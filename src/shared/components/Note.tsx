import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A line of small print that a member should not miss. */
export function Note({ children }: { children: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name="info" size={18} color="secondary" />
      <Text variant="detail" color="secondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
