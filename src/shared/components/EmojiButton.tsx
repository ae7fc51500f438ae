import type { ReactNode } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

export function EmojiButton({ emoji, onPress }: { emoji: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} className="h-11 w-11 items-center justify-center">
      <Text variant="display" allowFontScaling={false}>
        {emoji}
      </Text>
    </Touchable>
  );
}
