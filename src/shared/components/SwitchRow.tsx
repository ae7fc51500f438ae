import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '../theme/tokens';
import { TapArea } from './TapArea';
import { Text } from './Text';

interface Props {
  title: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A thumb can press anywhere on the row. A screen reader goes to the switch itself. */
export function SwitchRow({ title, hint, isOn, onChange }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <TapArea
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        className="absolute inset-0 active:bg-raised"
      />
      <View className="pointer-events-none flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      </View>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.text}
        trackColor={{ false: colors.highest, true: colors.success }}
      />
    </View>
  );
}
