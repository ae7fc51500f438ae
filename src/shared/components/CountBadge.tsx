import { MAX_UNREAD_COUNT } from '@tapri/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MOST_SHOWN = MAX_UNREAD_COUNT - 1;

export function CountBadge({ count, label }: { count: number; label?: string }): ReactNode {
  if (count === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={label ?? String(count)}
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5"
    >
      <Text variant="badge" color="on-accent" maxFontSizeMultiplier={1.4}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
