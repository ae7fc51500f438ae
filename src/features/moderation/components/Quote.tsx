import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components/Text';

/** Somebody's own words, if there are any. */
export function Quote({ label, text }: { label?: string; text: string | null }): ReactNode {
  if (!text) return null;

  return (
    <View className="gap-1 rounded-xl bg-raised p-3">
      {label !== undefined && (
        <Text variant="badge" color="secondary">
          {label}
        </Text>
      )}
      <Text selectable>{text}</Text>
    </View>
  );
}
