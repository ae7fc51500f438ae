import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactNode {
  return (
    <View className="items-center gap-2 px-8 py-16">
      <IconBadge icon={icon} size={72} />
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
