import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tintFor } from '../theme/tints';
import { Button } from './Button';
import { ChaiGlass } from './ChaiGlass';
import type { IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  hint: string;
  action?: { label: string; onPress: () => void };
  /** Something went wrong, so the chai has gone cold. */
  isFailure?: boolean;
}

export function EmptyState({ icon, title, hint, action, isFailure = false }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-8 py-10">
      <View className="h-36 w-36 items-center justify-center rounded-full bg-surface">
        <ChaiGlass
          size={120}
          icon={icon}
          color={isFailure ? 'secondary' : tintFor(icon)}
          isSteaming={!isFailure}
        />
      </View>
      <Text variant="title" className="pt-3 text-center">
        {title}
      </Text>
      <Text color="secondary" className="text-center">
        {hint}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} className="mt-4" />}
    </View>
  );
}
