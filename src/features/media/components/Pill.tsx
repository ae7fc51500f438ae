import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';

/** Lies in the middle of a picture, and says what a tap on it does and costs. */
export function Pill({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center p-1">
      <View className="max-w-full flex-row items-center gap-1 rounded-full bg-ground/80 px-2.5 py-2">
        <Icon name={icon} size={20} />
        {text !== '' && (
          <Text variant="badge" className="shrink" maxFontSizeMultiplier={1.2}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}
