import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { colors } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for the thumb and for screen readers. */
export function SwitchRow({ title, hint, isOn, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-raised"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      </View>
      <View aria-hidden className="pointer-events-none">
        <Switch
          value={isOn}
          thumbColor={colors.text}
          trackColor={{ false: colors.highest, true: colors.success }}
        />
      </View>
    </Pressable>
  );
}
