import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3">
      <Text role="heading" variant="overline" color="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}
